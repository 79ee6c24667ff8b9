import type { Selection } from 'prosemirror-state';

import type { Selected } from '../protocol';
import { pointAt } from './positions';

const WORD_BEFORE = /[\p{L}\p{M}\p{N}'’-]*$/u;
const WORD_AFTER = /^[\p{L}\p{M}\p{N}'’-]*/u;
const LONGEST_WORD = 100;

/** The selected text, or else the word at the caret. */
export function selectedText({ $from, $to, empty }: Selection): Selected {
  const { doc, parent, parentOffset } = $from;
  let { pos: from } = $from;
  let { pos: to } = $to;
  if (empty) {
    const text = parent.textContent;
    from -= WORD_BEFORE.exec(text.slice(Math.max(parentOffset - LONGEST_WORD, 0), parentOffset))![0].length;
    to += WORD_AFTER.exec(text.slice(parentOffset))![0].length;
  }
  const start = pointAt(doc.resolve(from));
  return {
    from: start,
    to: parent.isTextblock ? pointAt(doc.resolve(to)) : start,
    text: doc.textBetween(from, to, '\n'),
  };
}
