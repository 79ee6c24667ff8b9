import type { Node } from 'prosemirror-model';
import { Plugin, PluginKey, type Transaction } from 'prosemirror-state';
import { Decoration, DecorationSet } from 'prosemirror-view';

import { blockAt } from '../document/positions';
import type { Annotation, AnnotationLayer } from '../protocol';

const KEYS: Readonly<Record<AnnotationLayer, PluginKey<DecorationSet>>> = {
  pages: new PluginKey('pages'),
  matches: new PluginKey('matches'),
};

/** Annotations are classes on text that is already there. A widget inside a paragraph would confuse keyboards. */
function decorationOf(doc: Node, { kind, label, paragraph, offset = 0, length = 0 }: Annotation): Decoration {
  const { node, pos } = blockAt(doc, paragraph);
  const start = pos + 1 + offset;
  const whole = (attrs: Record<string, string | undefined>): Decoration =>
    Decoration.node(pos, pos + node.nodeSize, attrs);
  if (length > 0) return Decoration.inline(start, start + length, { class: kind });
  if (kind !== 'page') return whole({ class: kind, 'data-mark': label });

  const attrs = { class: offset === 0 ? 'page-start between' : 'page-start', 'data-page': label };
  const [letter] = node.textContent.slice(offset, offset + 2);
  return letter === undefined || letter === '\n'
    ? whole(attrs)
    : Decoration.inline(start, start + letter.length, attrs);
}

export function withAnnotations(
  tr: Transaction,
  layer: AnnotationLayer,
  annotations: readonly Annotation[],
): Transaction {
  const decorations = annotations.map((annotation) => decorationOf(tr.doc, annotation));
  return tr.setMeta(KEYS[layer], DecorationSet.create(tr.doc, decorations));
}

/** Between two updates from the app, annotations travel with their text. */
export const annotationPlugins = Object.values(KEYS).map(
  (key) =>
    new Plugin<DecorationSet>({
      key,
      state: { init: () => DecorationSet.empty, apply: (tr, set) => tr.getMeta(key) ?? set.map(tr.mapping, tr.doc) },
      props: { decorations: (state) => key.getState(state) },
    }),
);
