import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RunningTextScreen } from '@/components/formatting/RunningTextScreen';

export default function RunningTextRoute(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <RunningTextScreen key={documentId} documentId={documentId} />;
}
