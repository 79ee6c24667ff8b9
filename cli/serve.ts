import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

const NAMED_BY_CONTENT = /^\/(_expo\/static|assets)\/.*\.\w+$/;

/** Serves the built web app on loopback. Rejects if the port is taken. */
export function serveApp(webRoot: string, port: number): Promise<Server> {
  const server = createServer(
    sirv(webRoot, {
      // Every route of the app is the one page.
      single: true,
      etag: true,
      setHeaders: (response, path) =>
        response.setHeader('Cache-Control', NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
    }),
  );
  return new Promise((resolve, reject) => {
    server.once('error', reject).listen(port, '127.0.0.1', () => resolve(server));
  });
}
