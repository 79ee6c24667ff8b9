import { UnreadableFile } from './unreadable';

const MEGABYTE = 1 << 20;

/** Far above real use: a very long novel is 3 MB of text. RTF and zipped files may hold pictures. */
export const SIZE_LIMITS_MB = { file: 256, text: 32 } as const;

/** Call it before reading a file whose size is known. */
export function checkSize(bytes: number, limit: keyof typeof SIZE_LIMITS_MB = 'file'): void {
  if (bytes > SIZE_LIMITS_MB[limit] * MEGABYTE) {
    throw new UnreadableFile('too-large', `The ${limit} is larger than ${SIZE_LIMITS_MB[limit]} MB.`);
  }
}
