import { isHistoryTransaction } from 'prosemirror-history';
import type { Transaction } from 'prosemirror-state';
import { EditorView } from 'prosemirror-view';

import { AppChangeStep } from './commands/appChange';
import { selectionAt } from './document/positions';
import { createEditorState } from './editorState';
import type { Send, ToEditor } from './protocol';
import { receiveText } from './receive';
import { createReporter } from './reporter';
import { settingOf, withSetting } from './setting';
import { CARET_MARGIN, keepCaretClear, revealSelection } from './view/caretInView';
import { groupView } from './view/groupView';
import { createImages } from './view/images';
import { measureGroups } from './view/measureGroups';
import { paragraphView } from './view/paragraphView';
import { createSurface } from './view/surface';

type Opening = Extract<ToEditor, { type: 'open' }>;

export interface OpenEditor {
  receive(message: Exclude<ToEditor, Opening>): void;
  close(): void;
}

export function openEditor(parent: HTMLElement, opening: Opening, send: Send): OpenEditor {
  const { scroller, sheet, draw } = createSurface(parent, () => send({ type: 'request', request: 'rename' }));
  const images = createImages(sheet, send);
  draw(opening.setting);

  const view: EditorView = new EditorView(sheet, {
    state: createEditorState(opening, send),
    nodeViews: {
      group: groupView,
      paragraph: paragraphView,
      image: (node, { state }) => images.view(node, settingOf(state)),
    },
    scrollMargin: CARET_MARGIN,
    scrollThreshold: CARET_MARGIN,
    handleDOMEvents: { blur: () => void reporter.flush() },
    dispatchTransaction,
  });
  const reporter = createReporter(opening, () => view.state, send);
  let stopMeasuring = measureGroups(view.dom, scroller);

  function dispatchTransaction(tr: Transaction): void {
    view.updateState(view.state.apply(tr));
    reporter.notice();
    if (!isHistoryTransaction(tr)) return;
    for (const step of tr.steps.filter((played) => played instanceof AppChangeStep)) {
      reporter.flush();
      send({ type: 'revertChange', id: step.id, undone: step.undone });
    }
  }

  function refit(): void {
    // A screen that another covers has no size.
    if (scroller.clientWidth === 0) return;
    if (draw(settingOf(view.state))) {
      stopMeasuring();
      stopMeasuring = measureGroups(view.dom, scroller);
    }
    keepCaretClear(view);
  }
  const resizing = new ResizeObserver(refit);
  resizing.observe(scroller);

  if (opening.focus) view.focus();
  if (opening.place.paragraph > 0) revealSelection(view, scroller);
  reporter.notice();

  return {
    receive(message) {
      switch (message.type) {
        case 'setting':
          view.dispatch(withSetting(view.state.tr, message.setting));
          return refit();
        case 'goTo':
          view.dispatch(view.state.tr.setSelection(selectionAt(view.state.doc, message.place)));
          if (message.focus) view.focus();
          reporter.flush();
          return revealSelection(view, scroller);
        case 'image':
          return images.deliver(message.id, message.uri);
        case 'focus':
          return view.focus();
        case 'blur':
          return view.dom.blur();
        default:
          return receiveText(view, reporter, send, message);
      }
    },
    close() {
      reporter.flush();
      resizing.disconnect();
      stopMeasuring();
      view.destroy();
      scroller.remove();
    },
  };
}
