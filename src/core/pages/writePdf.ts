import type { PreparedExport, WriteContext } from '../formats/format';
import type { LoadFont } from './faces';
import { layoutPages } from './layoutPages';
import { stage } from './pace';
import { paintPdf } from './paintPdf';

const LAYOUT_SHARE = 0.4;

export async function writePdf(
  prepared: PreparedExport,
  { pause, loadFont }: Pick<WriteContext, 'pause'> & { readonly loadFont: LoadFont },
): Promise<Uint8Array> {
  const { title, author, language } = prepared.project;
  const pages = await layoutPages(prepared, stage(pause, 0, LAYOUT_SHARE));
  const { images } = prepared;
  return paintPdf(pages, { loadFont, images, title, author, language, pause: stage(pause, LAYOUT_SHARE, 1) });
}
