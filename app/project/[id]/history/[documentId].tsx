import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryScreen } from '@/components/history/HistoryScreen';

export default function HistoryRoute(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <HistoryScreen key={documentId} documentId={documentId} />;
}
