import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplateScreen } from '@/components/storySheets/TemplateScreen';

export default function TemplateRoute(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplateScreen key={templateId} templateId={templateId} />;
}
