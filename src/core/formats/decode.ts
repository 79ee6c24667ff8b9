import { legacyHookDecode, TextDecoder as FullDecoder } from '@exodus/bytes/encoding-lite.js';

const ENCODINGS = ['utf-8', 'windows-1252'];

/** jschardet asks the global decoder for Latin-1, and the one on phones knows only UTF-8. */
function completeGlobalDecoder(): void {
  try {
    new TextDecoder('latin1');
  } catch {
    globalThis.TextDecoder = FullDecoder;
  }
}

/** The text of a file as people save it: without its BOM, with composed accents and with LF line ends. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  completeGlobalDecoder();
  // Loaded here, so that only an import pays for it. The bundles leave its models out: see scripts/leanChardet.js.
  const { chardet } = await import('jschardet');
  // With the default `maxBytes`, an accent late in a long file is misread.
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: Math.max(bytes.length, 1) });
  return legacyHookDecode(bytes, encoding ?? 'utf-8')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
}
