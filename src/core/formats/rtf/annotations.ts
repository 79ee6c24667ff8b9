import type { Comment } from '../../model/document';
import type { Block } from '../richText/blocks';
import { escapeRtf } from './escape';
import type { Annotator } from './RtfComposer';

/** Writes comments as Word does: a mark at each end of the anchor, then the text. Give it the blocks' runs in order. */
export function wordAnnotator(blocks: readonly Block[], comments: ReadonlyMap<string, Comment>): Annotator {
  const runsLeft = new Map<string, number>();
  for (const { runs } of blocks) {
    for (const run of runs) for (const id of run.comments ?? []) runsLeft.set(id, (runsLeft.get(id) ?? 0) + 1);
  }
  const numbers = new Map<string, number>();

  return (rtf, run) => {
    let before = '';
    let after = '';
    for (const id of run.comments ?? []) {
      const comment = comments.get(id);
      if (!comment) continue;
      if (!numbers.has(id)) before += `{\\*\\atrfstart ${numbers.set(id, numbers.size + 1).get(id)}}`;
      if (runsLeft.set(id, runsLeft.get(id)! - 1).get(id) !== 0) continue;
      const number = numbers.get(id);
      const text = comment.text.split('\n').map(escapeRtf).join('\\par ');
      after += `{\\*\\atrfend ${number}}{{\\*\\atnid}{\\*\\atnauthor}\\chatn`;
      after += `{\\*\\annotation{\\*\\atnref ${number}}\\pard\\plain ${text}}}`;
    }
    return before + rtf + after;
  };
}
