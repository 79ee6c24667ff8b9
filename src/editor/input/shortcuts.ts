import { Plugin, Selection, type Command } from 'prosemirror-state';
import type { EditorView } from 'prosemirror-view';

import { isTransitionLine } from '@/core/formats/fountain/syntax';
import type { Language } from '@/core/model/project';

import { command } from '../commands/command';
import { clearSelection, staysInOneParagraph } from '../commands/deleting';
import { restyle } from '../commands/elements';
import { attrsOf } from '../document/schema';
import { isScript, settingOf } from '../setting';
import { elisionBefore, swapAt } from './punctuation';
import { STOCK_WORDS } from './suggestions';

const HEADING_SHORTCUT = /^(?:int|ext|int\/ext|i\/e)\./i;
const withoutSpaces = (text: string): string => text.replace(/\s/g, '').toUpperCase();
/** A new script opens on a Scene Heading, and these first words are not a scene. */
const OPENINGS = ['FADE IN:', 'OUVERTURE AU NOIR :', 'FUNDIDO DE ENTRADA:', 'ABRE DE NEGRO:'].map(withoutSpaces);

/** "he turns to:" is action, so in small letters only the stock transitions count. */
function isTransition(text: string, language: Language): boolean {
  if (!/[.:]$/.test(text)) return false;
  const stock = [...STOCK_WORDS.en.transition!, ...STOCK_WORDS[language].transition!];
  return isTransitionLine(text) || stock.map(withoutSpaces).includes(withoutSpaces(text));
}

/** In Dialogue, or on the Action line that Return has just opened under it. */
function isInSpeech({ $from }: Selection): boolean {
  const { style } = attrsOf($from.parent);
  const previous = Selection.findFrom($from.doc.resolve($from.before()), -1)?.$from.parent;
  return style === 'dialogue' || (style === 'action' && previous?.attrs.style === 'dialogue');
}

/** Each rule fires only on the key that completes it, so typing on after an undo does not bring it back. */
function elementShortcut(typedFrom: number): Command {
  return command((tr, state) => {
    const { parent, parentOffset } = tr.selection.$from;
    const { style } = attrsOf(parent);
    const text = parent.textContent;
    const headingEnd = HEADING_SHORTCUT.exec(text)?.[0].length ?? 0;
    if (text === '(') return isInSpeech(tr.selection) && restyle(tr, 'parenthetical');
    if (style === 'scene-heading' && OPENINGS.includes(withoutSpaces(text))) {
      // The heading showed it in capitals, and Action would not.
      tr.insertText(text.toUpperCase(), tr.selection.$from.start(), tr.selection.$from.end());
      return restyle(tr, 'action');
    }
    if (style !== 'action') return false;
    if (typedFrom < headingEnd && headingEnd <= parentOffset) return restyle(tr, 'scene-heading');
    return parentOffset === text.length && isTransition(text, settingOf(state).language) && restyle(tr, 'transition');
  });
}

function smartPunctuation(typedFrom: number): Command {
  return command((tr, state) => {
    const start = tr.selection.$from.start();
    const { language } = settingOf(state);
    for (let at = typedFrom; at < tr.selection.$from.parentOffset; at++) {
      const text = tr.selection.$from.parent.textContent;
      const elision = language === 'en' ? elisionBefore(text, at) : undefined;
      if (elision !== undefined) tr.insertText('’', start + elision, start + elision + 1);
      const swap = swapAt(text, at, language);
      if (!swap) continue;
      tr.insertText(swap.text, start + swap.from, start + swap.to);
      at = swap.from + swap.text.length - 1;
    }
    return tr.docChanged;
  });
}

/**
 * Looks at text once it is in the document, in a history step of its own: one undo leaves exactly what was typed.
 * A word being composed is left alone until it is finished, since rewriting it makes keyboards repeat letters.
 */
export function shortcuts(): Plugin {
  let unexaminedFrom = Infinity;

  function examine(view: EditorView): void {
    if (view.composing || view.isDestroyed) return;
    const { state } = view;
    const { $from, empty } = state.selection;
    const offset = unexaminedFrom - $from.start();
    unexaminedFrom = Infinity;
    if (!empty || offset < 0 || offset >= $from.parentOffset) return;
    (isScript(state) ? elementShortcut : smartPunctuation)(offset)(state, view.dispatch);
  }

  return new Plugin({
    props: {
      handleTextInput(view, from, _to, text, insertText) {
        if (staysInOneParagraph(view.state.selection)) view.dispatch(insertText());
        else typeOverSelection(text)(view.state, view.dispatch);
        const isSameParagraph = unexaminedFrom >= view.state.selection.$from.start();
        unexaminedFrom = isSameParagraph ? Math.min(unexaminedFrom, from) : from;
        examine(view);
        return true;
      },
      handleDOMEvents: {
        compositionend: (view) => void setTimeout(() => examine(view)),
      },
    },
  });
}

export function typeOverSelection(text: string): Command {
  return command((tr) => {
    clearSelection(tr);
    tr.insertText(text);
  });
}
