import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import type { Authorize } from '@/core/sync/auth/oauth';
import { SyncFailure } from '@/core/sync/failure';

// In a browser the issuer's pop-up comes back to Sync Settings, which loads this and so hands over the answer.
maybeCompleteAuthSession();

/** The address that the issuer must have on record for this client. */
export function redirectUri(): string {
  return makeRedirectUri({ path: 'sync' });
}

export const authorize: Authorize = async ({ endpoint, clientId, scopes }) => {
  const request = new AuthRequest({
    clientId,
    scopes,
    redirectUri: redirectUri(),
    // OpenID Connect gives a refresh token only after asking for consent.
    prompt: scopes.includes('offline_access') ? Prompt.Consent : undefined,
  });
  const result = await request.promptAsync({ authorizationEndpoint: endpoint }).catch((error: { code?: string }) => {
    throw new SyncFailure(error.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'popup-blocked' : 'sign-in-refused');
  });
  if (result.type === 'success' && result.params.code && request.codeVerifier) {
    return { code: result.params.code, verifier: request.codeVerifier, redirectUri: request.redirectUri };
  }
  throw new SyncFailure('params' in result ? 'sign-in-refused' : 'cancelled');
};
