import { Document, Footer, Header, type Paragraph, type ISectionOptions } from 'docx';

import { RUNNING_TEXT_INSET } from '../../pages/geometry';
import type { PreparedExport, WriteContext } from '../format';
import { during } from '../progress';
import { isBlankLine } from '../richText/runningLines';
import { layOut, type Section } from '../richText/sections';
import { pageTwips, twips } from '../richText/wordStyles';
import { xmlCharacters } from '../xml';
import { writeZip } from '../zip';
import { partsOf } from './packing';
import { stylesOptions } from './writeFormats';
import { blockParagraph, runningParagraph } from './writeParagraphs';

const PARAGRAPHS_PER_PAUSE = 100;
/** The share of the work that is done before the file is zipped. */
const BUILDING = 0.4;

type RunningParts = Pick<ISectionOptions, 'headers' | 'footers'>;

/** A section that names no header or footer has those of the one before it. */
function runningParts({ design, firstPage }: Section, previous: Section | undefined): RunningParts {
  const parts = (part: 'header' | 'footer', Part: typeof Header | typeof Footer): ISectionOptions['headers'] => {
    const wasBlank = !previous || isBlankLine(previous.design[part]);
    if (design === previous?.design || (wasBlank && isBlankLine(design[part]))) return undefined;
    return {
      default: new Part({ children: [runningParagraph(design[part])] }),
      first: firstPage && new Part({ children: [runningParagraph(firstPage[part])] }),
    };
  };
  return { headers: parts('header', Header), footers: parts('footer', Footer) };
}

function sectionProperties({ design, firstPage, isPageOne }: Section): ISectionOptions['properties'] {
  const { width, height, ...margins } = pageTwips(design.frame);
  return {
    type: 'nextPage',
    titlePage: firstPage && true,
    page: {
      size: { width, height },
      margin: { ...margins, header: twips(RUNNING_TEXT_INSET), footer: twips(RUNNING_TEXT_INSET) },
      pageNumbers: isPageOne ? { start: 1 } : undefined,
    },
  };
}

/**
 * A manuscript for submission, and so without its comments. Each chapter is a section, since that is the only place
 * where every word processor keeps the room above a heading that opens a page.
 */
export async function writeDocx(prepared: PreparedExport, { env, pause }: WriteContext): Promise<Uint8Array> {
  const { project } = prepared;
  const layout = layOut(prepared);
  const total = layout.sections.reduce((sum, { blocks }) => sum + blocks.length, 0);
  const sections: ISectionOptions[] = [];
  let done = 0;
  for (const [index, section] of layout.sections.entries()) {
    const children: Paragraph[] = [];
    for (const block of section.blocks) {
      children.push(blockParagraph(block, ++done));
      if (done % PARAGRAPHS_PER_PAUSE === 0) await pause((BUILDING * done) / total);
    }
    const running = runningParts(section, layout.sections[index - 1]);
    sections.push({ ...running, properties: sectionProperties(section), children });
  }
  // Left undefined, these would become "Un-named".
  const author = xmlCharacters(project.author.trim());
  const file = new Document({
    title: xmlCharacters(project.title),
    creator: author,
    lastModifiedBy: author,
    styles: stylesOptions(layout.styles, project.language),
    sections,
  });
  await pause(BUILDING);
  return writeZip(await partsOf(file), { env, pause: during(pause, BUILDING, 1) });
}
