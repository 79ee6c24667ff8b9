import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** In points from the sheet's top left corner. `y` is the baseline. */
export interface PdfLine {
  text: string;
  x: number;
  y: number;
  right: number;
}

export interface Pdf {
  /** `text` is the lines from top to bottom, joined by newlines. Images are counted on the first twelve sheets. */
  pages: { width: number; height: number; text: string; lines: PdfLine[]; images: number }[];
  /** The fonts of the first twelve sheets, such as `CourierPrime-Regular`. */
  fonts: string[];
  /** The file's properties: `Title`, `Author` and so on. */
  info: Record<string, unknown>;
  bookmarks: { title: string; sheet: number }[];
}

export function readPdf(bytes: Uint8Array): Pdf {
  const reader = join(__dirname, 'readPdf.mjs');
  return JSON.parse(execFileSync(process.execPath, [reader], { input: bytes, encoding: 'utf8', maxBuffer: 1 << 28 }));
}
