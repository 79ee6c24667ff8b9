import { decodeText } from './decode';

const TEXT = 'ÍÑIGO (à part)\n“Cœur” — café, señor.\n';
const utf8 = (text: string) => [...new TextEncoder().encode(text)];
const littleEndian = (text: string) => [...text].flatMap((c) => [c.charCodeAt(0) & 0xff, c.charCodeAt(0) >> 8]);
const bigEndian = (text: string) => [...text].flatMap((c) => [c.charCodeAt(0) >> 8, c.charCodeAt(0) & 0xff]);
const WINDOWS_CODES: Record<string, number> = { '“': 0x93, '”': 0x94, '—': 0x97, œ: 0x9c };
const windows = (text: string) => [...text].map((c) => WINDOWS_CODES[c] ?? c.charCodeAt(0));

test.each([
  ['UTF-8', utf8(TEXT)],
  ['UTF-8 with a BOM', utf8(`\ufeff${TEXT}`)],
  ['UTF-16 LE with a BOM', littleEndian(`\ufeff${TEXT}`)],
  ['UTF-16 BE with a BOM', bigEndian(`\ufeff${TEXT}`)],
  ['Windows-1252', windows(TEXT)],
  ['CRLF', utf8(TEXT.replace(/\n/g, '\r\n'))],
  ['CR', utf8(TEXT.replace(/\n/g, '\r'))],
  ['decomposed accents', utf8(TEXT.normalize('NFD'))],
])('%s gives the same text', async (_name, bytes) => {
  expect(await decodeText(Uint8Array.from(bytes))).toBe(TEXT);
});

test('a first accent late in a long Windows file is read', async () => {
  const text = `${'Plain words. '.repeat(20_000)}Café.`;
  expect((await decodeText(Uint8Array.from(windows(text)))).slice(-5)).toBe('Café.');
});

test('a stray NUL does not turn a short text into UTF-16', async () => {
  const text = 'Inés finds the wreck.\0\nIt is too late.\n';
  expect(await decodeText(Uint8Array.from(utf8(text)))).toBe(text);
});

test('no bytes are no text', async () => {
  expect(await decodeText(new Uint8Array())).toBe('');
});
