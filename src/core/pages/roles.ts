import type { ParagraphStyle } from '../model/styles';

/** The part that a paragraph plays in the page-break rules. In prose everything is `text`. */
export type Role = 'text' | 'heading' | 'cue' | 'parenthetical' | 'dialogue' | 'transition';

const SCRIPT_ROLES: ReadonlyMap<string, Role> = new Map([
  ['scene-heading', 'heading'],
  ['shot', 'heading'],
  ['character', 'cue'],
  ['parenthetical', 'parenthetical'],
  ['dialogue', 'dialogue'],
  ['lyrics', 'dialogue'],
  ['transition', 'transition'],
  ['end-of-act', 'transition'],
]);

export function scriptRole(style: ParagraphStyle): Role {
  return SCRIPT_ROLES.get(style.paginateAs ?? style.key) ?? 'text';
}

/** Whether it belongs to the speech of the cue above it. */
export function isSpoken(role: Role | undefined): boolean {
  return role === 'dialogue' || role === 'parenthetical';
}
