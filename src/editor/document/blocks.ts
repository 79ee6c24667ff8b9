import isEqual from 'lodash/isEqual';
import { Fragment, Slice, type Node } from 'prosemirror-model';
import { ReplaceStep, type Transform } from 'prosemirror-transform';

import { attrsOf, type BlockAttrs } from './schema';

/** Changes attributes alone, which moves no position and redraws no text, so it is safe during composition. */
export function setBlockAttrs(tr: Transform, pos: number, changes: Partial<BlockAttrs>): void {
  const current = attrsOf(tr.doc.nodeAt(pos)!);
  for (const name of ['style', 'attributes'] as const) {
    const value = changes[name];
    if (value !== undefined && !isEqual(value, current[name])) tr.setNodeAttribute(pos, name, value);
  }
}

/** Replaces whole blocks, whichever groups they are in. A group that would be left empty goes too. */
export function replaceBlocks(tr: Transform, from: number, to: number, blocks: readonly Node[]): void {
  const emptiesGroup =
    blocks.length === 0 && tr.doc.resolve(from).nodeBefore === null && tr.doc.resolve(to).nodeAfter === null;
  const margin = emptiesGroup ? 1 : 0;
  tr.step(new ReplaceStep(from - margin, to + margin, new Slice(Fragment.fromArray(blocks), 0, 0)));
}
