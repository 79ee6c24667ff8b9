import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { WritingScreen } from '@/components/writing/WritingScreen';

type Params = { documentId: string; paragraph?: string; offset?: string; length?: string };

const count = (text = ''): number => Math.max(parseInt(text, 10) || 0, 0);

export default function WriteRoute(): ReactElement {
  const { documentId, paragraph, offset, length } = useLocalSearchParams<Params>();
  const place = useMemo(
    () => (paragraph ? { paragraph: count(paragraph), offset: count(offset), length: count(length) } : undefined),
    [length, offset, paragraph],
  );
  return <WritingScreen documentId={documentId} place={place} />;
}
