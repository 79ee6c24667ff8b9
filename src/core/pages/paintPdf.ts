import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';

import type { FontFace } from './faces';
import { isPauseDue } from './pace';
import { facesOn, uncoveredCharacters, type Page, type PaintOptions } from './page';
import { PdfContent } from './pdfContent';
import { embedFont, type PdfFont } from './pdfFont';
import { UncoveredText } from './uncoveredText';

const BLACK = '#000000';

const number = (value: number): number => Math.round(value * 1000) / 1000;

function fillColor(color: string): string {
  return `${[1, 3, 5].map((at) => number(parseInt(color.slice(at, at + 2), 16) / 255)).join(' ')} rg\n`;
}

interface Canvas extends Pick<PaintOptions, 'images'> {
  readonly pdf: PDFKit.PDFDocument;
  readonly fonts: ReadonlyMap<FontFace, PdfFont>;
  readonly content: PdfContent;
}

/** pdfkit has turned the page so that y runs down, and so each text matrix turns its glyphs back. */
function paintPage({ pdf, fonts, images, content }: Canvas, page: Page): void {
  let color = BLACK;
  let face: FontFace | undefined;
  let sizePt = 0;
  let tracking = 0;
  for (const item of page.items) {
    if (item.kind === 'image') {
      const { imageId, x, y, width, height } = item;
      const image = images.get(imageId);
      pdf.page.content.write(content.take());
      if (image) pdf.image(image as PDFKit.Mixins.ImageSrc, x, y, { width, height });
      continue;
    }
    if ((item.color ?? BLACK) !== color) content.write(fillColor((color = item.color ?? BLACK)));
    if (item.kind === 'box') {
      content.write(`${number(item.x)} ${number(item.y)} ${number(item.width)} ${number(item.height)} re f\n`);
      continue;
    }
    const font = fonts.get(item.face)!;
    if (item.face !== face || item.sizePt !== sizePt) content.write(`/${font.useOnPage()} ${number(item.sizePt)} Tf `);
    if (item.tracking !== tracking) content.write(`${item.tracking.toFixed(4)} Tc `);
    ({ face, sizePt, tracking } = item);
    content.write(`BT 1 0 0 -1 ${number(item.x)} ${number(item.y)} Tm(`);
    content.writeGlyphs(item.drawing === 'reversed' ? [...item.text].reverse().join('') : item.text, font.glyphOf);
    content.write(')Tj ET\n');
  }
  pdf.page.content.write(content.take());
}

/** Draws the pages with their fonts embedded. It throws `UncoveredText` rather than print a character blank. */
export async function paintPdf(pages: readonly Page[], options: PaintOptions): Promise<Uint8Array> {
  const uncovered = uncoveredCharacters(pages);
  if (uncovered.length > 0) throw new UncoveredText(uncovered);
  const author = options.author.trim();
  const pdf = new PDFDocument({
    autoFirstPage: false,
    // An empty name keeps pdfkit from loading Helvetica.
    font: '',
    pdfVersion: '1.4',
    lang: options.language,
    displayTitle: true,
    info: { Title: options.title, Creator: 'Foolscap', ...(author && { Author: author }) },
  });
  const faces = facesOn(pages);
  const files = await Promise.all(faces.map((face) => options.loadFont(face)));
  const fonts = new Map(faces.map((face, index) => [face, embedFont(pdf, files[index])]));
  const canvas = { pdf, fonts, images: options.images, content: new PdfContent() };
  const bytes = toBytes(pdf);
  for (const [index, page] of pages.entries()) {
    if (isPauseDue(index)) await options.pause(index / pages.length);
    pdf.addPage({ size: [page.width, page.height], margin: 0 });
    paintPage(canvas, page);
    for (const title of page.bookmarks) pdf.outline.addItem(title);
  }
  pdf.end();
  return bytes;
}
