import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Compares a writer's output with its file in test/golden. `UPDATE_GOLDEN=1` writes the file anew. */
export function expectGolden(name: string, text: string): void {
  const path = join(__dirname, '../golden', name);
  if (process.env.UPDATE_GOLDEN) writeFileSync(path, text);
  expect(text).toBe(readFileSync(path, 'utf8'));
}
