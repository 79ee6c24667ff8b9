import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StyleScreen } from '@/components/formatting/StyleScreen';

export default function StyleRoute(): ReactElement {
  const { styleKey } = useLocalSearchParams<{ styleKey: string }>();
  return <StyleScreen key={styleKey} styleKey={styleKey} />;
}
