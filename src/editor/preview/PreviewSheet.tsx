import type { CSSProperties, ReactElement } from 'react';

import { useLoaded } from './useLoaded';

interface Props {
  index: number;
  version: number;
  scale: number;
  frame: CSSProperties;
  loadPage: (index: number) => Promise<string>;
}

export function PreviewSheet({ index, version, scale, frame, loadPage }: Props): ReactElement {
  // The HTML painter escapes the writer's text.
  const __html = useLoaded(() => loadPage(index), version) ?? '';
  return (
    <div className="preview-sheet" data-sheet={index + 1} style={frame}>
      <div style={{ transform: `scale(${scale})` }} dangerouslySetInnerHTML={{ __html }} />
    </div>
  );
}
