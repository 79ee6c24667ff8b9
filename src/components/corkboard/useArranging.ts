import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/layout/toasts';
import { arrangeCards, arrangeText } from '@/core/cards/arrange';
import { useLibrary } from '@/hooks/useLibrary';
import { useProjectId } from '@/hooks/useProjectId';
import { haptics } from '@/platform/haptics';

import { useStoryUnit } from './useStoryUnit';

export interface Arranging {
  arrangeText(): void;
  arrangeCards(): void;
  /** Takes the last arranging back. It outlasts the toast, since the writer will want to read the result first. */
  readonly undo: (() => void) | undefined;
}

export function useArranging(): Arranging {
  const { t } = useTranslation(['cards', 'common']);
  const library = useLibrary();
  const projectId = useProjectId();
  const unit = useStoryUnit();
  const [undo, setUndo] = useState<() => void>();

  const arrange = (change: typeof arrangeText, message: string): void => {
    const takeBack = library.updateReversibly(projectId, change);
    const onPress = (): void => {
      takeBack();
      setUndo(undefined);
      showToast(undefined);
    };
    setUndo(() => onPress);
    haptics.tap();
    showToast({ message, action: { label: t('common:undo'), onPress } });
  };
  return {
    arrangeText: () => arrange(arrangeText, t(`arrange.${unit}.done`)),
    arrangeCards: () => arrange(arrangeCards, t('arrange.cardsDone')),
    undo,
  };
}
