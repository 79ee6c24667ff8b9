import pick from 'lodash/pick';
import type { Command, Transaction } from 'prosemirror-state';

import { cycledElement, ELEMENT_CYCLE } from '@/core/model/elements';

import { setBlockAttrs } from '../document/blocks';
import { currentBlock, selectedBlocks } from '../document/positions';
import { attrsOf } from '../document/schema';
import { isScript, settingOf } from '../setting';
import { command } from './command';

/** A paragraph's own indents and alignment would hide its new element, so only these stay. */
const KEPT_ATTRIBUTES = ['id', 'sceneNumber', 'dual', 'keepCase', 'level', 'imageId', 'pageBreakBefore'] as const;

export function restyle(tr: Transaction, style: string): void {
  const { storedMarks } = tr;
  for (const { node, pos } of selectedBlocks(tr.selection)) {
    setBlockAttrs(tr, pos, { style, attributes: pick(attrsOf(node).attributes, KEPT_ATTRIBUTES) });
  }
  tr.setStoredMarks(storedMarks);
}

export function setStyle(style: string): Command {
  return command((tr) => restyle(tr, style));
}

/** Prose indents itself, so there a Tab from habit changes nothing. */
export function cycleElement(step: 1 | -1): Command {
  return command((tr, state) => {
    if (isScript(state)) restyle(tr, cycledElement(attrsOf(currentBlock(tr.selection).node).style, step));
  });
}

/** Counts from 0 along the Tab cycle in a script, and along the style sheet in prose. */
export function setStyleByNumber(index: number): Command {
  return command((tr, state) => {
    const style = isScript(state) ? ELEMENT_CYCLE[index] : settingOf(state).sheet.styles[index]?.key;
    return style !== undefined && restyle(tr, style);
  });
}
