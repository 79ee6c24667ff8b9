import { useSyncExternalStore } from 'react';

function subscribe(onChange: () => void): () => void {
  visualViewport?.addEventListener('resize', onChange);
  return () => visualViewport?.removeEventListener('resize', onChange);
}

/** A phone's browser keeps the page's size under its keyboard, and shrinks only the part that it shows. */
function coveredHeight(): number {
  return visualViewport ? Math.max(Math.round(innerHeight - visualViewport.height * visualViewport.scale), 0) : 0;
}

export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, coveredHeight);
}
