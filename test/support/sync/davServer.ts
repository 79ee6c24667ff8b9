import type { IncomingMessage } from 'node:http';
import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { ACCOUNT, CORS_HEADERS, listen } from './loopback';

type Reply = [status: number, headers?: Record<string, string>, body?: Buffer | string];

/** How the server behaves. Tests change it as they go; the faults are ones that real servers have. */
export interface Manners {
  accepts(authorization: string): boolean | Promise<boolean>;
  cors: boolean;
  checksConditions: boolean;
  /** Like Apache: no ETag on a put, and weak ones that name the compression on a get. */
  awkwardEtags: boolean;
  intercept?(request: IncomingMessage): Reply | undefined;
}

const BASIC = `Basic ${Buffer.from(`${ACCOUNT.username}:${ACCOUNT.password}`).toString('base64')}`;

/** A small WebDAV server, with its files in memory. */
export async function startDavServer(overrides: Partial<Manners> = {}) {
  const manners: Manners = {
    accepts: (authorization) => authorization === BASIC,
    cors: true,
    checksConditions: true,
    awkwardEtags: false,
    ...overrides,
  };
  const files = new Map<string, { bytes: Buffer; etag: string }>();
  const folders = new Set(['/', '/dav']);
  const requests: string[] = [];
  let writes = 0;

  function describe(path: string) {
    const file = files.get(path);
    const properties = file
      ? `<d:resourcetype/><d:getetag>${file.etag}</d:getetag><d:getcontentlength>${file.bytes.length}</d:getcontentlength>`
      : '<d:resourcetype><d:collection/></d:resourcetype>';
    const propstat = `<d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 200 OK</d:status></d:propstat>`;
    return `<d:response><d:href>${encodeURI(path).replaceAll('&', '&amp;')}${file ? '' : '/'}</d:href>${propstat}</d:response>`;
  }

  function answer({ method, headers }: IncomingMessage, path: string, bytes: Buffer): Reply {
    const file = files.get(path);
    if (method === 'PROPFIND') {
      if (!folders.has(path)) return [404];
      const members = [...folders, ...files.keys()].filter((each) => each !== path && posix.dirname(each) === path);
      const responses = [path, ...(headers.depth === '0' ? [] : members)].map(describe);
      return [207, {}, `<d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`];
    }
    if (method === 'DELETE') return [files.delete(path) ? 204 : 404];
    if (method === 'GET' || method === 'HEAD') {
      if (!file) return [404];
      return [200, { ETag: manners.awkwardEtags ? `W/${file.etag.slice(0, -1)}-gzip"` : file.etag }, file.bytes];
    }
    if (!folders.has(posix.dirname(path))) return [409];
    if (method === 'MKCOL') {
      if (folders.has(path)) return [405];
      folders.add(path);
      return [201];
    }
    const isStale = headers['if-match'] ? headers['if-match'] !== file?.etag : headers['if-none-match'] && file;
    if (isStale && manners.checksConditions) return [412];
    const etag = `"${++writes}"`;
    files.set(path, { bytes, etag });
    return [file ? 204 : 201, manners.awkwardEtags ? {} : { ETag: etag }];
  }

  async function replyTo(request: IncomingMessage): Promise<Reply> {
    if (request.method === 'OPTIONS') return [204];
    const path = decodeURIComponent(request.url!).replace(/(.)\/$/, '$1');
    const bytes = await buffer(request);
    requests.push(`${request.method} ${path}`);
    if (!(await manners.accepts(request.headers.authorization ?? ''))) return [401];
    return manners.intercept?.(request) ?? answer(request, path, bytes);
  }

  const { url, stop } = await listen((request, response) => {
    replyTo(request).then(
      ([status, headers, body]) =>
        response.writeHead(status, { ...(manners.cors && CORS_HEADERS), ...headers }).end(body),
      () => response.destroy(),
    );
  });
  return { url: `${url}/dav`, stop, manners, files, requests };
}
