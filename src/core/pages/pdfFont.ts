/** The private parts of a pdfkit font that we use. pdfkit's version is pinned for their sake. */
interface EmbeddedFont {
  readonly id: string;
  readonly scale: number;
  readonly font: { glyphForCodePoint(code: number): { id: number; advanceWidth: number } };
  readonly subset: { includeGlyph(id: number): number };
  readonly widths: number[];
  readonly unicode: number[][];
  ref(): unknown;
}

export interface PdfFont {
  /** Makes the font a resource of the current page, and returns its name there. */
  useOnPage(): string;
  /** The text as the inside of a PDF string, in ASCII. */
  encode(text: string): string;
}

/** A byte as a PDF string holds it. Line ends, brackets and the backslash need escapes too. */
function escaped(byte: number): string {
  const character = String.fromCharCode(byte);
  return byte > 0x7f || '\r\n()\\'.includes(character) ? `\\${byte.toString(8).padStart(3, '0')}` : character;
}

/** Embeds a font, and looks each character's glyph up once. pdfkit's own `text()` shapes every word, four times slower. */
export function embedFont(pdf: PDFKit.PDFDocument, bytes: Uint8Array): PdfFont {
  pdf.font(bytes as PDFKit.Mixins.PDFFontSource);
  const embedded = (pdf as unknown as { _font: EmbeddedFont })._font;
  const codes: (string | undefined)[] = [];

  function include(code: number): string {
    const glyph = embedded.font.glyphForCodePoint(code);
    const id = embedded.subset.includeGlyph(glyph.id);
    embedded.widths[id] = glyph.advanceWidth * embedded.scale;
    // Two characters may share a glyph, as the space and the no-break space do. A search wants the plainer one.
    embedded.unicode[id] = [Math.min(code, embedded.unicode[id]?.[0] ?? code)];
    return (codes[code] = escaped(id >> 8) + escaped(id & 0xff));
  }

  return {
    useOnPage() {
      pdf.page.fonts[embedded.id] ??= embedded.ref();
      return embedded.id;
    },
    encode(text) {
      let encoded = '';
      for (let index = 0; index < text.length; index++) {
        const code = text.charCodeAt(index);
        encoded += codes[code] ?? include(code);
      }
      return encoded;
    },
  };
}
