import { useEffect, useEffectEvent, useState } from 'react';

/** Asks the app for a value again whenever `key` changes. The last answer stays until the next arrives. */
export function useLoaded(load: () => Promise<string>, key: string | number): string | undefined {
  const [loaded, setLoaded] = useState<string>();
  const ask = useEffectEvent(load);
  useEffect(() => {
    let isWanted = true;
    void ask().then((answer) => isWanted && setLoaded(answer));
    return () => void (isWanted = false);
  }, [key]);
  return loaded;
}
