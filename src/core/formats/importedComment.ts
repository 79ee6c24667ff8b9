import { shorten } from '../cards/shorten';
import type { Comment } from '../model/document';
import type { Environment } from '../model/environment';

const LONGEST_QUOTATION = 200;

/** A script's note as a comment, quoting the start of the text that it is anchored on. */
export function importedComment(env: Environment, id: string, text: string, anchor: string = ''): Comment {
  const quotation = shorten(anchor, LONGEST_QUOTATION);
  return { id, text, quotation, resolved: false, createdAt: env.now().toISOString() };
}
