import type { Document } from '../../model/document';
import type { Alignment } from '../../model/paragraph';
import type { TitleBlock } from '../../model/titleBlock';
import { SCRIPT_LINE } from '../../pages/geometry';
import type { Block, Typesetter } from './blocks';
import { TITLE_STYLE_NAMES, type TitleField } from './titleStyles';
import { linePt, plainStyle, SINGLE_LINE, twips, type BlockFormat } from './wordStyles';

const SCRIPT_ROWS = { title: 18, credit: 22, author: 25, source: 30 } as const;
const DOUBLE_SPACED = { alignment: 'center', line: 2 * SINGLE_LINE } as const;

const countLines = (text: string): number => (text === '' ? 0 : text.split('\n').length);

/** Stacks fields down a page. Each goes at its height in points, or just below the one before it. */
class TitleStack {
  readonly blocks: Block[] = [];
  readonly line: number;
  private depth = 0;

  constructor(
    private readonly setter: Typesetter,
    kind: Document['kind'],
  ) {
    this.line = linePt(setter.styles[0], kind);
  }

  add(field: TitleField, text: string, at: number, format: Partial<BlockFormat>, underline?: true): void {
    if (text === '') return;
    const before = Math.max(0, at - this.depth);
    const style = plainStyle(TITLE_STYLE_NAMES[field], this.setter.styles[0], { ...format, before: twips(before) });
    this.blocks.push({ style, runs: [{ text, ...(underline && { underline }) }] });
    this.depth += before + (countLines(text) * this.line * style.format.line) / SINGLE_LINE;
  }

  /** A line is left spare, so that a word processor's rounding cannot push the last one to another page. */
  addFoot(title: TitleBlock, fields: readonly (readonly [TitleField, Alignment])[]): void {
    const lines = fields.reduce((sum, [field]) => sum + countLines(title[field]), 1);
    const at = this.setter.frame.height - lines * this.line;
    for (const [field, alignment] of fields) this.add(field, title[field], at, { alignment });
  }
}

export function scriptTitleBlocks(title: TitleBlock, setter: Typesetter): Block[] {
  const stack = new TitleStack(setter, 'screenplay');
  const rowAt = (field: keyof typeof SCRIPT_ROWS): number => (SCRIPT_ROWS[field] - 1) * SCRIPT_LINE;
  stack.add('title', title.title.toUpperCase(), rowAt('title'), { alignment: 'center' }, true);
  for (const field of ['credit', 'author', 'source'] as const) {
    stack.add(field, title[field], rowAt(field), { alignment: 'center' });
  }
  stack.addFoot(title, [
    ['notes', 'center'],
    ['draftDate', 'right'],
    ['contact', 'left'],
    ['copyright', 'left'],
  ]);
  return stack.blocks;
}

/** Contact details top left, the count top right, and the title and byline halfway down. */
export function proseTitleBlocks(title: TitleBlock, setter: Typesetter, hasOwnPage: boolean): Block[] {
  const { frame } = setter;
  const stack = new TitleStack(setter, 'manuscript');
  const corners = title.wordCount
    ? title.contact.replace(/\n|$/, (end) => `\t${title.wordCount}${end}`)
    : title.contact;
  stack.add('contact', corners, 0, { tabs: [{ alignment: 'right', position: twips(frame.width) }] });
  stack.add('title', title.title, frame.sheetHeight / 2 - frame.top, DOUBLE_SPACED);
  stack.add('byline', title.byline, 0, DOUBLE_SPACED);
  stack.add('source', title.source, 0, DOUBLE_SPACED);
  if (hasOwnPage) {
    stack.addFoot(title, [
      ['notes', 'center'],
      ['draftDate', 'right'],
      ['copyright', 'left'],
    ]);
  }
  return stack.blocks;
}
