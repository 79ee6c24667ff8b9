import noop from 'lodash/noop';
import once from 'lodash/once';

type LoadScript = (path: string) => Promise<void>;

const metro = globalThis as typeof globalThis & { __loadBundleAsync: LoadScript };

/**
 * For the web build, whose page lists its later scripts (see scripts/build-web.js). The first of them holds whatever
 * the others share, and is loaded before any of them. So first-screen code can `import()` only a module that nothing
 * imports statically: any other would be in that shared script, where Metro does not look for it.
 */
export function loadScriptsOnDemand(): void {
  const list = document.querySelector<HTMLMetaElement>('meta[name="later-scripts"]');
  if (!list) return;
  const [shared, ...others] = list.content.split(' ');
  const load = metro.__loadBundleAsync;
  // Once loaded, the other screens open at once, even if the network or the server has gone.
  const loadOthers = once(async () => {
    for (const path of others) await load(path);
  });
  metro.__loadBundleAsync = async (path) => {
    await load(shared);
    await load(path);
    loadOthers().catch(noop);
  };
}
