import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheets/Sheet';

import type { LivePagesStore } from '../useLivePages';
import { Navigator } from './Navigator';

interface Props {
  pages: LivePagesStore;
  asksForPage: boolean;
  onClose: () => void;
}

export function NavigatorSheet({ onClose, ...navigator }: Props): ReactElement {
  const { t } = useTranslation('writing');
  return (
    <Sheet tall title={t('navigator.title')} onClose={onClose}>
      <Navigator {...navigator} />
    </Sheet>
  );
}
