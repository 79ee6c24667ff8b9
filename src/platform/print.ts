import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Page, PaintOptions } from '@/core/pages/page';
import { paintHtml } from '@/core/pages/paintHtml';

import { wasCancelled } from './cancelled';

async function printToFile(pages: readonly Page[], options: PaintOptions): Promise<string> {
  const html = await paintHtml(pages, options);
  const [{ width, height }] = pages;
  // Without `textZoom`, Android's font size setting would scale the text.
  const { uri } = await printToFileAsync({ html, width: Math.round(width), height: Math.round(height), textZoom: 100 });
  await options.pause(1);
  return uri;
}

/** The pages as a PDF. Only a browser ever gives none. */
export async function makePdf(pages: readonly Page[], options: PaintOptions): Promise<Uint8Array | undefined> {
  const file = new File(await printToFile(pages, options));
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Prints the finished PDF: given HTML, Android would lay it out again for the dialog's paper. */
export async function printPages(pages: readonly Page[], options: PaintOptions): Promise<void> {
  try {
    await printAsync({ uri: await printToFile(pages, options) });
  } catch (error) {
    if (!wasCancelled(error)) throw error;
  }
}
