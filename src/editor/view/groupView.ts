import type { Node } from 'prosemirror-model';
import type { NodeView } from 'prosemirror-view';

/** Its size in paragraphs and characters lets the CSS guess its height until it has been on screen. */
export function groupView(node: Node): NodeView {
  const dom = document.createElement('div');
  dom.dataset.group = '';
  dom.style.cssText = `--paragraphs: ${node.childCount}; --characters: ${node.content.size}`;
  return {
    dom,
    contentDOM: dom,
    update: ({ type }) => type === node.type,
    ignoreMutation: ({ type, target }) => type === 'attributes' && target === dom,
  };
}
