import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetScreen } from '@/components/storySheets/SheetScreen';

export default function SheetRoute(): ReactElement {
  const { sheetId } = useLocalSearchParams<{ sheetId: string }>();
  return <SheetScreen key={sheetId} sheetId={sheetId} />;
}
