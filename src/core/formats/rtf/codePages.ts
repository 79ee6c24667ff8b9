import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';

export const MAC_ROMAN = 10000;
export const WINDOWS_LATIN = 1252;

/** A font's `\fcharset` as a code page. Charset 1 means the document's own, and so is absent. */
export const CHARSET_CODE_PAGES: ReadonlyMap<number, number> = new Map([
  [0, WINDOWS_LATIN],
  [2, WINDOWS_LATIN],
  [77, MAC_ROMAN],
  [78, 932],
  [79, 949],
  [80, 936],
  [81, 950],
  [89, 10007],
  [128, 932],
  [129, 949],
  [134, 936],
  [136, 950],
  [161, 1253],
  [162, 1254],
  [163, 1258],
  [177, 1255],
  [178, 1256],
  [186, 1257],
  [204, 1251],
  [222, 874],
  [238, 1250],
]);

const ENCODINGS: ReadonlyMap<number, string> = new Map([
  [866, 'ibm866'],
  [874, 'windows-874'],
  [932, 'shift_jis'],
  [936, 'gbk'],
  [949, 'euc-kr'],
  [950, 'big5'],
  [MAC_ROMAN, 'macintosh'],
  [10007, 'x-mac-cyrillic'],
  [65001, 'utf-8'],
  ...[1250, 1251, 1252, 1253, 1254, 1255, 1256, 1257, 1258].map((page) => [page, `windows-${page}`] as const),
]);

/** `bytes` holds one byte a character. A code page that no program still writes is read as Windows-1252. */
export function decodeCodePage(bytes: string, codePage: number): string {
  // The decoder would take bytes that look like a BOM for one, wherever in the text they fall.
  return legacyHookDecode(latin1fromString(` ${bytes}`), ENCODINGS.get(codePage) ?? 'windows-1252').slice(1);
}
