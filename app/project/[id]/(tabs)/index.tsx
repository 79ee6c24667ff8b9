import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { OutlineScreen } from '@/components/outline/OutlineScreen';

/** The outline lies under a document that is opened directly, and is not drawn until the writer comes to it. */
export default function OutlineRoute(): ReactElement | null {
  const [wasReached, setReached] = useState(useNavigation().isFocused());
  useFocusEffect(useCallback(() => setReached(true), []));
  return wasReached ? <OutlineScreen /> : null;
}
