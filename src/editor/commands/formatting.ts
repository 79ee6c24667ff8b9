import type { Mark } from 'prosemirror-model';
import { Selection, type Command, type EditorState } from 'prosemirror-state';

import { setBlockAttrs } from '../document/blocks';
import { currentBlock, selectedBlocks, type PlacedBlock } from '../document/positions';
import { attrsOf, schema } from '../document/schema';
import type { ToggledAttribute, ToggledMark } from '../protocol';
import { command } from './command';

/** The marks that the next letter would have, or those of the first selected letter. */
export function activeMarks({ selection: { $from, empty }, storedMarks }: EditorState): readonly Mark[] {
  return empty ? (storedMarks ?? $from.marks()) : ($from.nodeAfter?.marks ?? $from.marks());
}

function applyMark(name: string, choose: (state: EditorState) => Mark | undefined): Command {
  return command((tr, state) => {
    const { from, to, empty } = tr.selection;
    const mark = choose(state);
    if (mark && empty) tr.addStoredMark(mark);
    else if (mark) tr.addMark(from, to, mark);
    else if (empty) tr.removeStoredMark(schema.marks[name]);
    else tr.removeMark(from, to, schema.marks[name]);
  });
}

export function toggleMark(name: ToggledMark): Command {
  const type = schema.marks[name];
  return applyMark(name, (state) => (type.isInSet(activeMarks(state)) ? undefined : type.create()));
}

/** `null` goes back to what the paragraph's style says. */
export function setMark(name: 'font' | 'sizePt' | 'color', value: string | number | null): Command {
  return applyMark(name, () => (value === null ? undefined : schema.marks[name].create({ value })));
}

const SPEECH_STYLES = ['parenthetical', 'dialogue', 'lyrics'];

/** The cue of the speech that holds the caret. */
function currentCue(selection: Selection): PlacedBlock | undefined {
  let block = currentBlock(selection);
  while (SPEECH_STYLES.includes(attrsOf(block.node).style)) {
    const previous = Selection.findFrom(selection.$from.doc.resolve(block.pos), -1);
    if (!previous) return undefined;
    block = currentBlock(previous);
  }
  return attrsOf(block.node).style === 'character' ? block : undefined;
}

export function activeAttributes(selection: Selection): Record<ToggledAttribute, boolean> {
  const { alignment, pageBreakBefore } = attrsOf(currentBlock(selection).node).attributes;
  const cue = currentCue(selection);
  return {
    dual: cue !== undefined && attrsOf(cue.node).attributes.dual === true,
    centered: alignment === 'center',
    pageBreak: pageBreakBefore === true,
  };
}

const TOGGLES = {
  dual: { field: 'dual', value: true, targets: (selection: Selection) => [currentCue(selection)] },
  centered: { field: 'alignment', value: 'center', targets: selectedBlocks },
  pageBreak: { field: 'pageBreakBefore', value: true, targets: (selection: Selection) => [currentBlock(selection)] },
} as const;

export function toggleAttribute(attribute: ToggledAttribute): Command {
  const { field, value, targets } = TOGGLES[attribute];
  return command((tr) => {
    const isOn = activeAttributes(tr.selection)[attribute];
    for (const block of targets(tr.selection)) {
      if (!block) return false;
      const { [field]: _replaced, ...others } = attrsOf(block.node).attributes;
      setBlockAttrs(tr, block.pos, { attributes: isOn ? others : { ...others, [field]: value } });
    }
  });
}
