export interface PreviewColors {
  readonly backdrop: string;
  readonly control: string;
  readonly outline: string;
  readonly text: string;
}

export const previewCss = ({ backdrop, control, outline, text }: PreviewColors): string => `
.preview { position: absolute; inset: 0; background: ${backdrop}; -webkit-text-size-adjust: none }
.preview-scroller { position: absolute; inset: 0; overflow: auto; overflow-y: scroll; touch-action: pan-x pan-y }
.preview-sheet { position: absolute; overflow: hidden; background: #fff; color: #000; box-shadow: 0 2px 12px #0004 }
.preview-sheet > div { transform-origin: 0 0 }
.preview-zoom { position: absolute; bottom: 14px; left: 50%; transform: translateX(-50%); display: flex; align-items: center;
  border: 1px solid ${outline}; border-radius: 24px; background: ${control}; color: ${text};
  font: 13px Geist_400Regular, system-ui, sans-serif; white-space: nowrap }
.preview-zoom button { width: 44px; height: 44px; border: 0; border-radius: 22px; background: none; color: inherit; font-size: 20px }
.preview-zoom button:active, .preview-zoom button:disabled { opacity: 0.45 }
`;
