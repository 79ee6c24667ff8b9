import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import { measureTextZoom } from '../view/textZoom';
import { useLoaded } from './useLoaded';

interface Props {
  index: number;
  version: number;
  scale: number;
  frame: CSSProperties;
  loadPage: (index: number) => Promise<string>;
}

export function PreviewSheet({ index, version, scale, frame, loadPage }: Props): ReactElement {
  const html = useLoaded(() => loadPage(index), version) ?? '';
  const page = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const element = page.current!;
    const textZoom = measureTextZoom(element);
    // The HTML painter escapes the writer's text.
    element.innerHTML = html;
    for (const { style } of element.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      style.fontSize = `${parseFloat(style.fontSize) / textZoom}px`;
    }
  }, [html]);

  return (
    <div className="preview-sheet" data-sheet={index + 1} style={frame}>
      <div ref={page} style={{ transform: `scale(${scale})` }} />
    </div>
  );
}
