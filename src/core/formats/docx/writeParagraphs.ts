import { ImageRun, Paragraph, SimpleField, Tab, TextRun, type ParagraphChild } from 'docx';

import type { Run } from '../../model/paragraph';
import type { Block, Picture } from '../richText/blocks';
import type { RunningLine } from '../richText/runningLines';
import { xmlCharacters } from '../xml';
import { layoutOptions, runOptions } from './writeFormats';

const PIXELS_PER_POINT = 96 / 72;

/** Text goes in as `text`, never as `children`, where the library would take the word CURRENT for a page number. */
function textRuns(run: Run): TextRun[] {
  const look = runOptions(run);
  return xmlCharacters(run.text)
    .split(/([\t\n])/)
    .filter((text) => text !== '')
    .map((text) => {
      if (text === '\t') return new TextRun({ ...look, children: [new Tab()] });
      return new TextRun(text === '\n' ? { ...look, break: 1 } : { ...look, text });
    });
}

function imageRun({ asset, bytes, width, height }: Picture, number: number): ImageRun {
  return new ImageRun({
    type: asset.mime === 'image/png' ? 'png' : 'jpg',
    data: bytes,
    transformation: { width: width * PIXELS_PER_POINT, height: height * PIXELS_PER_POINT },
    // The library numbers every picture 1, and Word wants them to differ.
    altText: { id: String(number), name: `Picture ${number}` },
  });
}

/** `number` is the paragraph's own, from 1. */
export function blockParagraph({ style, overrides, startsPage, runs, picture }: Block, number: number): Paragraph {
  return new Paragraph({
    style: style.id,
    pageBreakBefore: startsPage,
    ...(overrides && layoutOptions(overrides)),
    children: picture ? [imageRun(picture, number)] : runs.flatMap(textRuns),
  });
}

export function runningParagraph({ style, overrides, pieces }: RunningLine): Paragraph {
  const children = pieces.flatMap((text, index): ParagraphChild[] => [
    ...(index > 0 ? [new SimpleField('PAGE', '1')] : []),
    ...textRuns({ text }),
  ]);
  return new Paragraph({ style: style.id, ...layoutOptions(overrides), children });
}
