// Reads a PDF from standard input and prints what it holds as JSON. pdfjs-dist is an ES module, which Jest cannot load.
import { buffer } from 'node:stream/consumers';

import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 }).promise;
const IMAGES = new Set([OPS.paintImageXObject, OPS.paintInlineImageXObject]);
// Names and images need each page's operators, which are slow to list, so a long file gives only its first pages'.
const PAGES_INSPECTED = 12;
const fonts = new Set();
const pages = [];

for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const [, , width, height] = page.view;
  const operators = number <= PAGES_INSPECTED ? (await page.getOperatorList()).fnArray : [];
  const { items } = await page.getTextContent({ disableNormalization: true });
  const lines = [];
  for (const { str, transform, width: advance, fontName } of items.filter((item) => item.str !== '')) {
    const [x, y] = [transform[4], height - transform[5]];
    if (page.commonObjs.has(fontName)) fonts.add(page.commonObjs.get(fontName).name.replace(/^\w{6}\+/, ''));
    const line = lines.at(-1);
    if (line && Math.abs(line.y - y) < 1) {
      line.text += (x - line.right > 2 && !line.text.endsWith(' ') && str[0] !== ' ' ? ' ' : '') + str;
      if (str.trim()) line.right = x + advance;
    } else if (str.trim()) lines.push({ text: str, x, y, right: x + advance });
  }
  for (const line of lines) line.text = line.text.trim();
  lines.sort((a, b) => Math.round(a.y - b.y) || a.x - b.x);
  const images = operators.filter((operator) => IMAGES.has(operator)).length;
  pages.push({ width, height, lines, images, text: lines.map((line) => line.text).join('\n') });
}

const bookmarks = [];
for (const { title, dest } of (await pdf.getOutline()) ?? []) {
  bookmarks.push({ title, sheet: (await pdf.getPageIndex(dest[0])) + 1 });
}
process.stdout.write(JSON.stringify({ pages, fonts: [...fonts], info: (await pdf.getMetadata()).info, bookmarks }));
