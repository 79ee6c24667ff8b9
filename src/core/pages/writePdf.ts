import type { PreparedExport, WriteContext } from '../formats/format';
import { during } from '../formats/progress';
import type { LoadFont } from './faces';
import { layoutPages } from './layoutPages';
import { paintPdf } from './paintPdf';

const LAYOUT_SHARE = 0.4;

export async function writePdf(
  prepared: PreparedExport,
  { pause, loadFont }: Pick<WriteContext, 'pause'> & { readonly loadFont: LoadFont },
): Promise<Uint8Array> {
  const { title, author, language } = prepared.project;
  const pages = await layoutPages(prepared, during(pause, 0, LAYOUT_SHARE));
  const { images } = prepared;
  return paintPdf(pages, { loadFont, images, title, author, language, pause: during(pause, LAYOUT_SHARE, 1) });
}
