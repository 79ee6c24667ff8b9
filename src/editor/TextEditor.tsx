'use dom';

import './view/editor.css';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, type ReactElement, type Ref } from 'react';

import { openEditor, type OpenEditor } from './openEditor';
import type { Send, ToEditor } from './protocol';
import { declareFonts } from './view/fontFaces';

export interface TextEditorHandle extends DOMImperativeFactory {
  receive: DOMImperativeFactory[string];
}

interface Props {
  ref: Ref<TextEditorHandle>;
  /** Messages cross as JSON text in a browser too, so browser tests cover what phones do. */
  onMessage: (json: string) => void;
  dom?: DOMProps;
}

/** Holds no text in its props, which a phone sends again on every render. It asks for the text on every mount. */
export default function TextEditor({ ref, onMessage }: Props): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const editor = useRef<OpenEditor>(undefined);
  const receive = useRef<(message: ToEditor) => void>(undefined);
  const post = useEffectEvent(onMessage);

  useDOMImperativeHandle(ref, () => ({ receive: (json) => receive.current?.(JSON.parse(json as string)) }), []);

  useEffect(() => {
    const parent = container.current!;
    const send: Send = (message) => post(JSON.stringify(message));
    const close = (): void => {
      editor.current?.close();
      editor.current = undefined;
    };
    receive.current = (message) => {
      if (message.type !== 'open') return editor.current?.receive(message);
      close();
      editor.current = openEditor(parent, message, send);
    };
    declareFonts();
    send({ type: 'ready' });
    return close;
  }, []);

  return <div ref={container} />;
}
