import { Slice } from 'prosemirror-model';
import { NodeSelection, Selection, TextSelection, type Command, type Transaction } from 'prosemirror-state';
import { ReplaceStep } from 'prosemirror-transform';

import { replaceBlocks, setBlockAttrs } from '../document/blocks';
import { attrsOf, createBlock, NO_ATTRIBUTES } from '../document/schema';
import { command } from './command';

/** When the first paragraph goes whole, what is left is the last one, with its own element and scene id. */
function deleteText(tr: Transaction, from: number, to: number): void {
  const $from = tr.doc.resolve(from);
  const $to = tr.doc.resolve(to);
  tr.step(new ReplaceStep(from, to, Slice.empty));
  if (!$from.sameParent($to) && $from.parentOffset === 0) {
    const lastSurvives = $to.parentOffset === 0 || $to.nodeAfter !== null;
    setBlockAttrs(tr, $from.before(), lastSurvives ? attrsOf($to.parent) : { attributes: NO_ATTRIBUTES });
  }
  tr.setSelection(TextSelection.create(tr.doc, from));
}

/** Leaves a caret in a paragraph: a selected image gives way to an empty one. */
export function clearSelection(tr: Transaction): void {
  const { selection } = tr;
  if (selection instanceof NodeSelection) {
    replaceBlocks(tr, selection.from, selection.to, [createBlock(attrsOf(selection.node).style)]);
    tr.setSelection(TextSelection.create(tr.doc, selection.from + 1));
  } else if (!selection.empty) {
    deleteText(tr, selection.from, selection.to);
  }
}

export function staysInOneParagraph({ $from, $to }: Selection): boolean {
  return $from.parent.isTextblock && $from.sameParent($to);
}

export const deleteSelection = command((tr) => !tr.selection.empty && clearSelection(tr));

/** Backspace or Delete wherever it crosses a paragraph's edge. Within a paragraph the browser does it. */
export function deleteAcross(direction: -1 | 1): Command {
  return command((tr) => {
    const { $from, empty } = tr.selection;
    if (!staysInOneParagraph(tr.selection)) return clearSelection(tr);
    const isBackward = direction < 0;
    if (!empty || (isBackward ? $from.nodeBefore : $from.nodeAfter) !== null) return false;

    const { attributes } = attrsOf($from.parent);
    if (isBackward && attributes.pageBreakBefore) {
      const { pageBreakBefore: _removed, ...rest } = attributes;
      return setBlockAttrs(tr, $from.before(), { attributes: rest });
    }
    const neighbour = Selection.findFrom(tr.doc.resolve(isBackward ? $from.before() : $from.after()), direction);
    if (!neighbour) return true;
    const isBlank = $from.parent.content.size === 0;
    if (isBlank && (isBackward || neighbour instanceof NodeSelection)) {
      tr.setSelection(neighbour);
      return replaceBlocks(tr, $from.before(), $from.after(), []);
    }
    if (neighbour instanceof NodeSelection) return void tr.setSelection(neighbour);
    deleteText(tr, Math.min($from.pos, neighbour.from), Math.max($from.pos, neighbour.from));
  });
}
