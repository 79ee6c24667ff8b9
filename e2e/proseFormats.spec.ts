import { exportFile } from './support/exporting';
import { importFile } from './support/importing';
import { expect, test } from './support/test';

const RTF = String.raw`{\rtf1\ansi{\fonttbl{\f0 A;}{\f1\fcharset204 B;}}{\info{\title Ebb}{\author Nora Quill}}
Chapter 1\par The {\i low} tide, ni\'f1a.\par Chapter 2\par {\f1\'ce\'ed\'e0} waits.\par}`;

test('a manuscript keeps its chapters, accents and italics through Word, Scrivener and a project file', async ({
  page,
}) => {
  test.slow();
  await importFile(page, { name: 'ebb.rtf', buffer: Buffer.from(RTF) });
  for (const format of ['Word', 'Scrivener', 'Foolscap project']) {
    const { name, bytes } = await exportFile(page, format);
    await importFile(page, { name, buffer: bytes });
  }
  const rtf = (await exportFile(page, 'RTF')).bytes.toString();
  expect(rtf.match(/outlinelevel0\S* Chapter \d/g)).toHaveLength(2);
  expect(rtf).toContain('Quill / Ebb / ');
  expect(rtf).toContain(String.raw`The {\i low} tide, ni\u241\'3fa.`);
  expect(rtf).toContain(String.raw`\u1054\'3f\u1085\'3f\u1072\'3f waits.`);
});
