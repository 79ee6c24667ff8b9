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
  /** The text as the digits of a PDF hexadecimal string. */
  encode(text: string): string;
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
    return (codes[code] = id.toString(16).padStart(4, '0'));
  }

  return {
    useOnPage() {
      pdf.page.fonts[embedded.id] ??= embedded.ref();
      return embedded.id;
    },
    encode(text) {
      let digits = '';
      for (let index = 0; index < text.length; index++) {
        const code = text.charCodeAt(index);
        digits += codes[code] ?? include(code);
      }
      return digits;
    },
  };
}
