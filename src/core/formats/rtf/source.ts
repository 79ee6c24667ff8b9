import { latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { decodeText } from '../decode';

const UTF_16_MARK = /^(?:\xff\xfe|\xfe\xff)/;
const BEYOND_ASCII = /[\x80-\uffff]+/g;

/** RTF that is already text, as it is inside XML, with its other characters spelled as RTF spells them. */
export function sourceOfText(text: string): string {
  const spell = (unit: string): string => `\\u${unit.charCodeAt(0)} `;
  return text.replace(BEYOND_ASCII, (characters) => `{\\uc0${characters.replace(/[^]/g, spell)}}`);
}

/**
 * A file as the parser takes it, one byte a character. One that a text editor or a template has left in Unicode is
 * read as text, whatever code page it names.
 */
export async function sourceOfBytes(bytes: Uint8Array): Promise<string> {
  const source = latin1toString(bytes);
  const isUtf8 =
    source.search(BEYOND_ASCII) >= 0 && !source.includes('\\bin') && !utf8toStringLoose(bytes).includes('\ufffd');
  return isUtf8 || UTF_16_MARK.test(source) ? sourceOfText(await decodeText(bytes)) : source;
}
