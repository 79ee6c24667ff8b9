import { HELD_LINE } from './syntax';

/** Each stands in the text for a note or a boneyard that was taken out, so that the rest can be read line by line. */
export const NOTE_MARK = '\u0001';
export const BONEYARD_MARK = '\u0002';

export interface SplitText {
  readonly text: string;
  /** The contents that the marks stand for, in order. */
  readonly asides: readonly string[];
}

const CONTROL_CHARACTERS = /[\0-\x08\x0b-\x1f]/g;

/** Finds the next place of something, and remembers it so that a thousand unclosed marks cost one search. */
function seeker(text: string, pattern: RegExp): (from: number) => number {
  let found = -1;
  return (from) => {
    if (found < from) {
      pattern.lastIndex = from;
      found = pattern.exec(text)?.index ?? Infinity;
    }
    return found;
  };
}

export function splitAsides(source: string): SplitText {
  const text = source.replace(CONTROL_CHARACTERS, '');
  const opener = /\\[\\/[]|\/\*|\[\[/g;
  const nextBoneyardEnd = seeker(text, /\*\//g);
  const nextNoteEnd = seeker(text, /\]\](?!\])/g);
  const nextEmptyLine = seeker(text, new RegExp(`\\n(?!${HELD_LINE}\\n)[ \\t]*\\n`, 'g'));
  const asides: string[] = [];
  let rest = '';
  let copied = 0;
  for (let match = opener.exec(text); match; match = opener.exec(text)) {
    if (match[0][0] === '\\') continue;
    const isNote = match[0] === '[[';
    const start = opener.lastIndex;
    const end = isNote ? nextNoteEnd(start) : nextBoneyardEnd(start);
    if (end === Infinity || (isNote && nextEmptyLine(start) < end)) continue;
    asides.push(text.slice(start, end));
    rest += text.slice(copied, match.index) + (isNote ? NOTE_MARK : BONEYARD_MARK);
    copied = opener.lastIndex = end + 2;
  }
  return { text: rest + text.slice(copied), asides };
}

/** A line with the marks at its two ends set apart, since they play no part in what the line is. */
export interface Line {
  readonly raw: string;
  readonly lead: string;
  /** Trimmed. */
  readonly text: string;
  readonly trail: string;
}

const HAS_MARK = /[\x01\x02]/;
const isPadding = (character: string): boolean => character <= ' ' || character.trim() === '';

const EMPTY_LINE: Line = { raw: '', lead: '', text: '', trail: '' };

export function toLine(raw: string): Line {
  if (raw === '') return EMPTY_LINE;
  if (!HAS_MARK.test(raw)) return { raw, lead: '', text: raw.trim(), trail: '' };
  let start = 0;
  let end = raw.length;
  while (start < end && isPadding(raw[start])) start++;
  while (end > start && isPadding(raw[end - 1])) end--;
  const lead = raw.slice(0, start).replace(/\s/g, '');
  return { raw, lead, text: raw.slice(start, end), trail: raw.slice(end).trimEnd() };
}
