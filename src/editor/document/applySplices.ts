import sumBy from 'lodash/sumBy';
import type { Node } from 'prosemirror-model';
import type { EditorState, Transaction } from 'prosemirror-state';

import { diffWords } from '@/core/editing/diff';
import { applyPatch, contentKey, type Splice } from '@/core/editing/patch';

import { replaceBlocks, setBlockAttrs } from './blocks';
import { paragraphsOf, toBlock, toParagraph } from './convert';
import { blockAt, currentBlock, pointAt, selectionAt, type PlacedBlock } from './positions';
import { attrsOf } from './schema';

/** Each step keeps a document alive and is mapped by the history, so past this many paragraphs one step does it all. */
const MOST_REWRITES = 1000;

/** Touches only the words that differ, so that the caret and the undo history keep their places. */
function rewrite(tr: Transaction, { node, pos }: PlacedBlock, target: Node): void {
  if (!node.isTextblock || !target.isTextblock) return replaceBlocks(tr, pos, pos + node.nodeSize, [target]);
  const start = pos + 1;
  setBlockAttrs(tr, pos, attrsOf(target));
  for (const { from, to, newFrom, newTo } of diffWords(node.textContent, target.textContent).reverse()) {
    tr.replaceWith(start + from, start + to, target.content.cut(newFrom, newTo));
  }
  if (tr.doc.nodeAt(pos)!.content.eq(target.content)) return;
  tr.removeMark(start, start + target.content.size);
  target.forEach((child, offset) => {
    for (const mark of child.marks) tr.addMark(start + offset, start + offset + child.nodeSize, mark);
  });
}

/** A paragraph that moved was removed in one place and inserted in another, and the caret goes with it. */
function followMovedCaret(state: EditorState, tr: Transaction, splices: readonly Splice[]): void {
  const { paragraph, offset } = pointAt(state.selection.$from);
  if (!splices.some(({ from, to }) => from <= paragraph && paragraph < to)) return;
  const key = contentKey(toParagraph(currentBlock(state.selection).node));
  let shift = 0;
  for (const { from, to, insert } of splices) {
    const at = insert.findIndex((inserted) => contentKey(inserted) === key);
    if (at >= 0) return void tr.setSelection(selectionAt(tr.doc, { paragraph: from + shift + at, offset }));
    shift += insert.length - (to - from);
  }
}

/** One splice from the first change to the last. */
function asOne(doc: Node, splices: readonly Splice[]): Splice {
  const before = paragraphsOf(doc);
  const after = applyPatch(before, splices);
  const { from } = splices[0];
  const { to } = splices[splices.length - 1];
  return { from, to, insert: after.slice(from, to + after.length - before.length) };
}

/** A change that the app made. It is not the writer's typing, so it stays out of the undo history. */
export function applySplices(state: EditorState, splices: readonly Splice[]): Transaction {
  const { doc, tr } = state;
  const endOf = (count: number): number => {
    const { node, pos } = blockAt(doc, count - 1);
    return count === 0 ? pos : pos + node.nodeSize;
  };
  const isSweeping = sumBy(splices, ({ from, to }) => Math.max(to - from, 1)) > MOST_REWRITES;
  for (const { from, to, insert } of isSweeping ? [asOne(doc, splices)] : [...splices].reverse()) {
    const blocks = insert.map(toBlock);
    if (isSweeping || to - from !== blocks.length) {
      replaceBlocks(tr, from === to ? endOf(to) : blockAt(doc, from).pos, endOf(to), blocks);
    } else {
      for (let at = blocks.length - 1; at >= 0; at--) rewrite(tr, blockAt(doc, from + at), blocks[at]);
    }
  }
  if (isSweeping) tr.setSelection(selectionAt(tr.doc, pointAt(state.selection.$from)));
  followMovedCaret(state, tr, splices);
  return tr.setMeta('addToHistory', false);
}
