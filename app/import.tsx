import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/components/import/ImportScreen';

export default function ImportRoute(): ReactElement {
  const { into } = useLocalSearchParams<{ into?: string }>();
  return <ImportScreen into={into} />;
}
