import type { Paragraph } from './paragraph';

/** The screenplay elements in the order that Tab visits them. */
export const ELEMENT_CYCLE = [
  'scene-heading',
  'action',
  'character',
  'parenthetical',
  'dialogue',
  'transition',
] as const;
export type CycleElement = (typeof ELEMENT_CYCLE)[number];

/** Tab goes forward and Shift-Tab back. An element outside the cycle goes to Action. */
export function cycledElement(styleKey: string, step: 1 | -1 = 1): CycleElement {
  const index = ELEMENT_CYCLE.indexOf(styleKey as CycleElement);
  return index < 0 ? 'action' : ELEMENT_CYCLE[(index + step + ELEMENT_CYCLE.length) % ELEMENT_CYCLE.length];
}

const UNPRINTED_STYLES: ReadonlySet<string> = new Set(['section', 'synopsis', 'boneyard']);

/** Outlining text and boneyards stay in the script, but take no room on a page and hold no counted words. */
export function isPrinted({ style, runs }: Paragraph): boolean {
  return !UNPRINTED_STYLES.has(style) && !(runs.length > 0 && runs.every((run) => run.omitted));
}
