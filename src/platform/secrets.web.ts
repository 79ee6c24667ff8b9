import type { Secret } from '@/core/sync/auth/credentials';

// A browser has nowhere safe to keep a secret, so it lasts only as long as the page.
const secrets = new Map<string, string>();

export function secretAt(key: string): Secret {
  return {
    read: async () => secrets.get(key) ?? null,
    write: async (value) => void secrets.set(key, value),
    erase: async () => void secrets.delete(key),
  };
}
