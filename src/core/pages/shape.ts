import type { FontKey, Run } from '../model/paragraph';
import { faceOf, type FontFace } from './faces';
import { FONT_HEIGHTS, SCRIPT_PITCH } from './geometry';
import { metricsOf } from './metrics';

/** What a run looks like where its own marks say nothing. */
export interface TextFormat {
  readonly font: FontKey;
  readonly sizePt: number;
  readonly bold?: boolean;
  readonly italic?: boolean;
  readonly underline?: boolean;
  readonly color?: string;
  /** Set on a screenplay's grid: tracked in, and with lines as tall as the type size. */
  readonly isScript?: boolean;
}

/** A stretch of text that is measured and drawn in one way. */
export interface Span {
  readonly start: number;
  end: number;
  readonly kind: 'glyphs' | 'system' | 'tab' | 'hidden';
  readonly face: FontFace;
  readonly tracking: number;
  /** The advance of every character in points, or 0 when they differ. */
  readonly step: number;
  readonly look: Look;
}

interface Look {
  readonly sizePt: number;
  readonly color: string | undefined;
  readonly underline: boolean;
  /** A single-spaced line, and its baseline from its top. */
  readonly height: number;
  readonly baseline: number;
}

export interface Shaped {
  readonly text: string;
  /** In order, and never empty. */
  readonly spans: readonly Span[];
  readonly isScript: boolean;
}

const FALLBACKS: Readonly<Record<FontKey, readonly FontKey[]>> = {
  'courier-prime': ['courier-prime', 'cousine', 'tinos', 'arimo'],
  cousine: ['cousine', 'courier-prime', 'tinos', 'arimo'],
  tinos: ['tinos', 'arimo', 'cousine', 'courier-prime'],
  arimo: ['arimo', 'tinos', 'cousine', 'courier-prime'],
};

const SCRIPT_BASELINE = 0.75;
/** Anything but a line break and the characters that every face has. */
const UNCOMMON = /[^\n -~\u00a0-\u00ac\u00ae-\u00ff\u0152\u0153\u2013\u2014\u2018\u2019\u201c\u201d\u2026]/;
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
const JOINER = /[\u200c\u200d\ufe0e\ufe0f]/;
const NEUTRAL = /^[ -@]+$/;

/** The same length as its input but for composed accents. */
export function normalized(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\u3000/g, '\u2003');
}

function lookOf(run: Run, format: TextFormat): Look {
  const sizePt = run.sizePt ?? format.sizePt;
  const { line, descent } = FONT_HEIGHTS[run.font ?? format.font];
  return {
    sizePt,
    color: run.color ?? format.color,
    underline: run.underline ?? format.underline ?? false,
    height: format.isScript ? sizePt : line * sizePt,
    baseline: (format.isScript ? SCRIPT_BASELINE : line - descent) * sizePt,
  };
}

/** In a fixed-pitch run every character fills whole cells, whichever face lends it. */
function glyphSpan(start: number, end: number, face: FontFace, advance: number, cell: number, look: Look): Span {
  const step = cell && advance ? Math.max(1, Math.round(advance / cell)) * cell * look.sizePt : 0;
  return { start, end, kind: 'glyphs', face, step, tracking: step && step - advance * look.sizePt, look };
}

/** Adds a run character by character, each in the first face that has it. */
function addMixedRun(spans: Span[], text: string, offset: number, faces: FontFace[], cell: number, look: Look): void {
  const first = spans.length;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    const start = offset + index;
    const code = (character === '\n' ? ' ' : character).charCodeAt(0);
    const face = faces.find((each) => metricsOf(each).advances[code] !== undefined);
    let last = spans.length > first ? spans[spans.length - 1] : undefined;
    let span: Span;
    if (face) span = glyphSpan(start, start + 1, face, metricsOf(face).advances[code]!, cell, look);
    else {
      const isHidden = INVISIBLE.test(character) && !(last?.kind === 'system' && JOINER.test(character));
      const kind = character === '\t' ? 'tab' : isHidden ? 'hidden' : 'system';
      span = { start, end: start + 1, kind, face: faces[0], step: 0, tracking: 0, look };
    }
    // Spaces and punctuation stay inside a phrase that the system draws, or it could not order its words.
    const isInPhrase = span.kind === 'system' && spans.length > first + 1 && spans[spans.length - 2].kind === 'system';
    if (isInPhrase && NEUTRAL.test(text.slice(last!.start - offset, index))) {
      spans.pop();
      last = spans[spans.length - 1];
    }
    const isAlike = last?.kind === span.kind && last.face === span.face && last.tracking === span.tracking;
    if (isAlike && last!.step === span.step && span.kind !== 'tab') last!.end = span.end;
    else spans.push(span);
  }
}

/** Decides the face, the size and the advance of every character. */
export function shape(runs: readonly Run[], format: TextFormat): Shaped {
  const spans: Span[] = [];
  let text = '';
  for (const run of runs.length > 0 ? runs : [{ text: '' }]) {
    const font = run.font ?? format.font;
    const bold = run.bold ?? format.bold ?? false;
    const italic = run.italic ?? format.italic ?? false;
    const face = faceOf(font, bold, italic);
    const { pitch } = metricsOf(face);
    const cell = pitch && format.isScript ? SCRIPT_PITCH : pitch;
    const look = lookOf(run, format);
    if (UNCOMMON.test(run.text)) {
      const mixed = normalized(run.text);
      const faces = FALLBACKS[font].map((each) => faceOf(each, bold, italic));
      addMixedRun(spans, mixed, text.length, faces, cell, look);
      text += mixed;
    } else {
      spans.push(glyphSpan(text.length, text.length + run.text.length, face, pitch, cell, look));
      text += run.text;
    }
  }
  return { text, spans, isScript: format.isScript ?? false };
}
