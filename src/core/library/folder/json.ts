import type { ZodType } from 'zod';

import { UnreadableFile } from '../../formats/unreadable';

export function jsonBytes(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function parseJson(bytes: Uint8Array): unknown {
  return parseJsonText(new TextDecoder().decode(bytes));
}

export function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the file, and errors may reach the crash log.
    throw new UnreadableFile('damaged', 'The file is not whole JSON');
  }
}

/** The value with its keys in the schema's order, which is their one canonical order. */
export function validated<Value>(schema: ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, code }] = result.error.issues;
  throw new UnreadableFile('damaged', `The field "${path.join('.')}" is not valid (${code})`);
}
