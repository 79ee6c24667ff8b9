import { chapterLabel, isChapterHeading, isSceneBreak } from './chapterHeadings';

const NARROWEST = 40;
const WIDEST = 132;
/** Hand-corrected texts are ragged, so a line this full still counts as wrapped. */
const FULL_ENOUGH = 0.8;

export const indentOf = (line: string): number => line.length - line.trimStart().length;

/** The column that prose was hard-wrapped at, if its line lengths cluster and its sentences run on across lines. */
export function wrapWidth(lines: readonly string[]): number | undefined {
  const followed = lines.filter((line, index) => line !== '' && lines[index + 1]);
  if (followed.length < 2) return undefined;
  const lengths = Uint32Array.from(followed, (line) => line.length).sort();
  const width = lengths[Math.floor(lengths.length * 0.95)];
  if (width < NARROWEST || width > WIDEST) return undefined;
  const full = followed.filter((line) => line.length >= width * FULL_ENOUGH);
  const runOn = full.filter((line) => !/[.!?…:"”’»)]$/.test(line));
  return full.length >= followed.length * 0.4 && runOn.length >= full.length / 2 ? width : undefined;
}

/** What goes between a wrapped line and the next: a space, unless the break came after a word's hyphen or dash. */
export function wrapJoint(line: string): string {
  return /[^\s-][-—]$/.test(line.slice(-2)) ? '' : ' ';
}

/** Whether the next line's first word would have fitted on this one. */
export function hadRoomFor(line: string, next: string, width: number): boolean {
  return line.length + 1 + /\S*/.exec(next.trimStart())![0].length <= width;
}

function runsOn(line: string, next: string, width: number): boolean {
  if (isSceneBreak(next) || isSceneBreak(line)) return false;
  const initial = next.trimStart()[0];
  if (initial !== initial.toUpperCase() && indentOf(next) === 0 && line.length > width / 2) return true;
  const ended = /[.!?…:"”’»]$/.test(line);
  if (ended && (indentOf(next) > indentOf(line) || isChapterHeading(next))) return false;
  return !hadRoomFor(line, next, width * FULL_ENOUGH);
}

/** "CHAPTER 1" with its name alone on the line below. */
function namesChapter(lines: readonly string[], index: number): boolean {
  const [label, name] = [lines[index - 1], lines[index]];
  if (lines[index - 2] || lines[index + 1] !== '' || name.length > 60 || /[.!?…"”’»]$/.test(name)) return false;
  return chapterLabel(label)?.length === label.trim().replace(/[.:]$/, '').length && !isChapterHeading(name);
}

/** The paragraphs of some lines whose ends are trimmed: a line each, unless they are wrapped at `width`. */
export function unwrap(lines: readonly string[], width: number | undefined): string[] {
  const paragraphs: string[] = [];
  const hasGaps = lines.filter((line) => line === '').length >= lines.length / 50;
  lines.forEach((line, index) => {
    if (line === '') return;
    const above = lines[index - 1];
    // With no blank lines or indents, only a line's length tells that its paragraph has ended.
    const ended = above && !hasGaps && /[.!?…"”»]$/.test(above) && hadRoomFor(above, line, width ?? 0);
    if (above && !ended && ((width !== undefined && runsOn(above, line, width)) || namesChapter(lines, index))) {
      paragraphs[paragraphs.length - 1] += wrapJoint(above) + line.trimStart();
    } else paragraphs.push(line.trimStart());
  });
  return paragraphs;
}
