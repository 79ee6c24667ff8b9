import { DOMParser } from 'prosemirror-model';
import type { EditorView } from 'prosemirror-view';

import { createBlock, schema } from '../document/schema';

const DELAY_MS = 300;

/** Plays a key on a copy of the state once the text is showing, so that the first real one finds its code compiled. */
export function warmUp(view: EditorView): () => void {
  const timer = setTimeout(() => {
    const sample = Object.assign(document.createElement('p'), { textContent: 'a' });
    const typed = DOMParser.fromSchema(schema).parse(sample, { topNode: createBlock('') });
    view.state.apply(view.state.tr.insertText(typed.textContent));
  }, DELAY_MS);
  return () => clearTimeout(timer);
}
