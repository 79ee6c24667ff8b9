import { isHistoryTransaction, redoDepth, undoDepth } from 'prosemirror-history';
import type { EditorState, Transaction } from 'prosemirror-state';

import { applyPatch, createPatch, type Splice } from '@/core/editing/patch';
import type { Paragraph } from '@/core/model/paragraph';

import { AppChangeStep } from './commands/appChange';
import { activeAttributes, activeMarks } from './commands/formatting';
import { deferred } from './deferred';
import { marksOf, paragraphsOf } from './document/convert';
import { currentBlock, pointAt } from './document/positions';
import { attrsOf } from './document/schema';
import { completionOf } from './input/completion';
import type { Format, FromEditor, Send } from './protocol';

/** Typing reaches the app this soon, in a task of its own, so a key pays nothing for it. */
const REPORT_MS = 150;

/** Tells the app what changes in the editor, and counts the versions of the text that the app knows. */
export interface Reporter {
  /** Call after every change of state. */
  notice(tr: Transaction): void;
  /** Sends all that the app has not been told, and returns the version that it then has. */
  flush(): number;
  /** Records that a patch from the app was applied. */
  accept(splices: readonly Splice[]): void;
}

function formatOf(state: EditorState): Format {
  const { suggestions, chosen } = completionOf(state);
  const { comments: _comments, ...marks } = marksOf(activeMarks(state));
  return {
    style: attrsOf(currentBlock(state.selection).node).style,
    marks,
    attributes: activeAttributes(state),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
    suggestions: suggestions.map(({ label }) => label),
    chosen,
  };
}

export function createReporter(
  opened: { readonly version: number; readonly paragraphs: readonly Paragraph[] },
  currentState: () => EditorState,
  send: Send,
): Reporter {
  let { version, paragraphs: reported } = opened;
  let reportedDoc = currentState().doc;
  const lastSent = new Map<string, string>();

  function sendIfChanged(message: FromEditor): void {
    const text = JSON.stringify(message);
    if (lastSent.get(message.type) === text) return;
    lastSent.set(message.type, text);
    send(message);
  }

  function reportText({ doc }: EditorState): void {
    if (doc === reportedDoc) return;
    const paragraphs = paragraphsOf(doc);
    const splices = createPatch(reported, paragraphs);
    reported = paragraphs;
    reportedDoc = doc;
    if (splices.length > 0) send({ type: 'patch', base: version++, splices });
  }

  function report(): void {
    reportText(currentState());
    const { $from } = currentState().selection;
    const commentIds = marksOf($from.nodeAfter?.marks ?? []).comments ?? [];
    sendIfChanged({ type: 'caret', point: pointAt($from), commentIds });
  }

  const reportSoon = deferred(report, REPORT_MS);
  const reportFormatSoon = deferred(() => sendIfChanged({ type: 'format', format: formatOf(currentState()) }));

  return {
    notice(tr) {
      reportSoon.request();
      reportFormatSoon.request();
      if (!isHistoryTransaction(tr)) return;
      for (const { id, undone } of tr.steps.filter((step) => step instanceof AppChangeStep)) {
        report();
        send({ type: 'revertChange', id, undone });
      }
    },
    flush() {
      reportSoon.cancel();
      report();
      return version;
    },
    accept(splices) {
      reported = applyPatch(reported, splices);
      send({ type: 'applied', base: version++ });
    },
  };
}
