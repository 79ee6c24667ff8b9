import type { ZodType } from 'zod';

/** The value in some JSON, or null if it is not JSON of that shape. */
export function jsonOrNull<Value>(schema: ZodType<Value>, json: Uint8Array | string | null): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(typeof json === 'string' ? json : new TextDecoder().decode(json)));
  } catch {
    return null;
  }
}
