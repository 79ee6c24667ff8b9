import { plainText, sliceRuns } from '../model/paragraph';
import { normalized } from './shape';
import type { Block } from './typesetter';

const letters = (text: string): number =>
  normalized(text)
    .toUpperCase()
    .replace(/[\s()]/g, '').length;

/** Turns an offset into printed text, which may differ by capitals, brackets and omissions, into one as typed. */
export function sourceOffset({ paragraph, shaped }: Block, printedOffset: number): number {
  const typed = plainText(paragraph);
  if (printedOffset === 0 || typed === shaped.text) return printedOffset;
  const wanted = letters(shaped.text.slice(0, printedOffset));
  let low = 0;
  let high = typed.length;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    const printed = sliceRuns(paragraph.runs, 0, middle).filter((run) => !run.omitted);
    if (letters(plainText({ runs: printed })) <= wanted) low = middle;
    else high = middle - 1;
  }
  return typed[low - 1] === '(' ? low - 1 : low;
}
