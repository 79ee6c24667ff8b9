import { hasHeadingPrefix, isCapitals, isCueLine, isTransitionLine } from '../fountain/syntax';
import { isTitleBlock } from '../fountain/titlePage';
import { isChapterHeading } from './chapterHeadings';
import { indentOf } from './unwrap';

/** `unclear` is too short, or too plain, to tell a script from prose. */
export type TextShape = 'fountain' | 'laid-out-script' | 'prose' | 'unclear';

const SAMPLE_LENGTH = 60_000;
const LONGEST_CUE = 50;
const LONGEST_LAID_OUT_LINE = 95;
export const LEAST_CUE_INDENT = 8;

/** A scene number in the left margin, as shooting scripts have. */
export const MARGIN_NUMBER = /^([A-Z]?\d{1,4}[A-Z]{0,2})\.? +/;

export const expandTabs = (line: string): string => line.replace(/\t/g, '     ');

/** Judges from the opening pages what kind of text this is. */
export function textShape(text: string): TextShape {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split('\n')
    .map((line) => line.trimEnd());
  const count = { blocks: 0, headings: 0, cues: 0, indentedCues: 0, others: 0, chapters: 0 };
  const names = new Set<string>();
  lines.forEach((raw, index) => {
    if (raw === '' || lines[index - 1]) return;
    const line = raw.trimStart();
    const below = lines[index + 1] ?? '';
    count.blocks++;
    if (isChapterHeading(line)) count.chapters++;
    else if (hasHeadingPrefix(line.replace(MARGIN_NUMBER, '')) && !/^[Ee]st/.test(line)) count.headings++;
    else if (below !== '' && line.length <= LONGEST_CUE && !isCapitals(below) && (isCueLine(line) || line[0] === '@')) {
      count.cues++;
      names.add(line);
      if (indentOf(expandTabs(raw)) >= LEAST_CUE_INDENT) count.indentedCues++;
    } else if (isTransitionLine(line) || /^(?:\.[A-ZÀ-Þ]|![^\s!]|>.*<$|\[\[|\/\*|={3,}$)/.test(line)) count.others++;
  });

  const start = Math.max(lines.findIndex(Boolean), 0);
  const end = lines.indexOf('', start);
  const hasTitleBlock = isTitleBlock(lines.slice(start, end < 0 ? undefined : end));
  const share = (count.headings + count.cues + count.others) / Math.max(count.blocks, 1);
  // Characters speak more than once, whereas the titles of poems, also in capitals, all differ.
  const hasSpeakers = count.cues < 3 || names.size < count.cues || count.indentedCues + count.others > 0;
  const isScript = count.headings > 0 || hasTitleBlock ? share >= 0.1 : share >= 0.3 && hasSpeakers;
  if (!isScript || count.chapters > count.headings + count.cues) return count.chapters > 0 ? 'prose' : 'unclear';
  const isLaidOut = count.indentedCues > count.cues / 2 && lines.every((line) => line.length <= LONGEST_LAID_OUT_LINE);
  return isLaidOut && !hasTitleBlock ? 'laid-out-script' : 'fountain';
}
