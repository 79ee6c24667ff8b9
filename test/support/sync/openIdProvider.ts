import type { RequestListener } from 'node:http';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { listen } from './loopback';

export const CLIENT_ID = 'foolscap';
const TOKEN_SECONDS = 4;

const PACKAGE = resolve(__dirname, '../../../bench/peers/node_modules/oidc-provider/lib/index.js');

/** oidc-provider on loopback, with one public client and short-lived tokens. */
export async function startOpenIdProvider(redirectUri: string) {
  const { default: Provider } = await import(pathToFileURL(PACKAGE).href);
  let handle: RequestListener;
  const running = await listen((request, response) => handle(request, response));
  const provider = new Provider(running.url, {
    clients: [
      {
        client_id: CLIENT_ID,
        token_endpoint_auth_method: 'none',
        redirect_uris: [redirectUri],
        grant_types: ['authorization_code', 'refresh_token'],
      },
    ],
    clientBasedCORS: () => true,
    // Its own sign-in pages fetch a font from the web, so the test serves a bare one.
    features: { devInteractions: { enabled: false } },
    findAccount: (_context: unknown, accountId: string) => ({ accountId, claims: () => ({ sub: accountId }) }),
    ttl: { AccessToken: TOKEN_SECONDS },
  });
  const grants: string[] = [];
  provider.on('grant.success', (context) => grants.push(context.oidc.params.grant_type));
  let grantId: string;

  const protocol = provider.callback();
  handle = async (request, response) => {
    if (!request.url!.startsWith('/interaction/')) return protocol(request, response);
    if (request.method === 'GET') {
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<form method=post><button>Allow</button>');
    }
    const grant = new provider.Grant({ accountId: 'writer', clientId: CLIENT_ID });
    grant.addOIDCScope((await provider.interactionDetails(request, response)).params.scope);
    grantId = await grant.save();
    await provider.interactionFinished(request, response, { login: { accountId: 'writer' }, consent: { grantId } });
  };

  return {
    ...running,
    grants,
    accepts: async (header: string) =>
      (await provider.AccessToken.find(header.replace('Bearer ', '')))?.isExpired === false,
    async revoke() {
      await provider.AccessToken.revokeByGrantId(grantId);
      await provider.RefreshToken.revokeByGrantId(grantId);
    },
  };
}
