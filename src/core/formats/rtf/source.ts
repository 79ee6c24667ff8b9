import { latin1toString } from '@exodus/bytes/single-byte.js';

import { decodeText } from '../decode';

const BYTE_ORDER_MARK = /^(?:\xef\xbb\xbf|\xff\xfe|\xfe\xff)/;
const BEYOND_ASCII = /[\x80-\uffff]+/g;

/** RTF that is already text, as it is inside XML, with its other characters spelled as RTF spells them. */
export function sourceOfText(text: string): string {
  const spell = (unit: string): string => `\\u${unit.charCodeAt(0)} `;
  return text.replace(BEYOND_ASCII, (characters) => `{\\uc0${characters.replace(/[^]/g, spell)}}`);
}

/** A file as the parser takes it, one byte a character. One with a BOM has been through a text editor, and is text. */
export async function sourceOfBytes(bytes: Uint8Array): Promise<string> {
  const source = latin1toString(bytes);
  return BYTE_ORDER_MARK.test(source) ? sourceOfText(await decodeText(bytes)) : source;
}
