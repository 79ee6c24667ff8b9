import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { serveApp } from './serve';

/** Serves the app until the process is stopped. */
export async function runApp(webRoot: string, port: number, opensBrowser: boolean): Promise<void> {
  if (!existsSync(join(webRoot, 'index.html'))) {
    throw new Error(`The web app is not in ${webRoot}. Build it with "npm run build:web".`);
  }
  const server = await serveApp(webRoot, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. If Foolscap is already running, open http://127.0.0.1:${port}. ` +
        'Otherwise stop the other program, or pass --port, which gives a separate library.',
    );
  });
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  console.log(`Foolscap is at ${address} (Ctrl-C stops it)`);
  if (!opensBrowser) return;
  const cannotOpen = (): void => console.error('The browser could not be opened. Go to that address yourself.');
  const { default: open } = await import('open');
  await open(address).then((browser) => browser.once('error', cannotOpen), cannotOpen);
}
