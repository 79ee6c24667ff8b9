import { Plugin } from 'prosemirror-state';
import { Decoration, DecorationSet } from 'prosemirror-view';

import { currentBlock } from '../document/positions';
import { attrsOf } from '../document/schema';
import { isScript, settingOf } from '../setting';
import { isUncorrected } from './paragraphView';

/** What follows the caret: an empty script line names its element, and the keyboard corrects all but names. */
export const caretLine = new Plugin({
  props: {
    decorations(state) {
      const { node, pos } = currentBlock(state.selection);
      if (!isScript(state) || !node.isTextblock || node.content.size > 0) return null;
      const hint = settingOf(state).styleNames[attrsOf(node).style];
      return DecorationSet.create(state.doc, [Decoration.node(pos, pos + node.nodeSize, { 'data-hint': hint })]);
    },
    attributes(state) {
      const { language, labels } = settingOf(state);
      return {
        role: 'textbox',
        tabindex: '0',
        'aria-multiline': 'true',
        'aria-label': labels.text,
        lang: language,
        spellcheck: 'true',
        autocapitalize: 'sentences',
        autocorrect: isUncorrected(currentBlock(state.selection).node) ? 'off' : 'on',
      };
    },
  },
});
