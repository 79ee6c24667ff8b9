import { useEffect, useEffectEvent } from 'react';

import { interceptLeaving } from '@/platform/browserLeaving';

/** While something covers the screen, a browser's Back closes it, and a reload asks first unless `canUnload`. */
export function useBrowserBack(isOpen: boolean, onClose: () => void, canUnload?: () => boolean): void {
  const close = useEffectEvent(onClose);
  const mayUnload = useEffectEvent(() => canUnload?.() ?? true);
  useEffect(
    () => (isOpen ? interceptLeaving({ onBack: () => close(), canUnload: () => mayUnload() }) : undefined),
    [isOpen],
  );
}
