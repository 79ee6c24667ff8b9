import type { RunningText } from './document';
import type { Language, ProjectKind } from './project';
import type { Continuations, PageSetup, ParagraphStyle, StyleSheet } from './styles';

export interface Template {
  readonly name: string;
  readonly styles: readonly ParagraphStyle[];
  readonly page: PageSetup;
  readonly header: RunningText;
  /** The style of a new document's only paragraph. */
  readonly openingStyleKey: string;
}

export const NO_RUNNING_TEXT: RunningText = { left: '', center: '', right: '' };

const PLAIN: Omit<ParagraphStyle, 'key' | 'name'> = {
  font: 'tinos',
  sizePt: 12,
  bold: false,
  italic: false,
  underline: false,
  allCaps: false,
  leftIndentIn: 0,
  rightIndentIn: 0,
  firstLineIndentIn: 0,
  spaceBeforeLines: 0,
  lineSpacing: 1,
  alignment: 'left',
  keepWithNext: false,
  pageBreakBefore: false,
  nextStyleKey: 'body',
  builtIn: true,
};

function element(key: string, name: string, settings?: Partial<ParagraphStyle>): ParagraphStyle {
  return { ...PLAIN, key, name, font: 'courier-prime', spaceBeforeLines: 1, nextStyleKey: 'action', ...settings };
}

const HEADING = { allCaps: true, keepWithNext: true, spaceBeforeLines: 2 };
const SPEECH = { leftIndentIn: 1, rightIndentIn: 1.5, spaceBeforeLines: 0 };
const ACT = { allCaps: true, underline: true, alignment: 'center' } as const;

const SCREENPLAY_STYLES: readonly ParagraphStyle[] = [
  element('action', 'Action'),
  element('scene-heading', 'Scene Heading', HEADING),
  element('character', 'Character', {
    allCaps: true,
    keepWithNext: true,
    leftIndentIn: 2,
    rightIndentIn: 0.25,
    nextStyleKey: 'dialogue',
  }),
  element('parenthetical', 'Parenthetical', {
    keepWithNext: true,
    leftIndentIn: 1.5,
    rightIndentIn: 2,
    firstLineIndentIn: -0.1,
    spaceBeforeLines: 0,
    nextStyleKey: 'dialogue',
  }),
  element('dialogue', 'Dialogue', SPEECH),
  element('transition', 'Transition', {
    allCaps: true,
    alignment: 'right',
    leftIndentIn: 1.5,
    rightIndentIn: 0.4,
    nextStyleKey: 'scene-heading',
  }),
  element('shot', 'Shot', HEADING),
  element('lyrics', 'Lyrics', { ...SPEECH, italic: true, nextStyleKey: 'lyrics' }),
  element('general', 'General', { spaceBeforeLines: 0, nextStyleKey: 'general' }),
  element('new-act', 'New Act', { ...ACT, keepWithNext: true, pageBreakBefore: true, nextStyleKey: 'scene-heading' }),
  element('end-of-act', 'End of Act', { ...ACT, spaceBeforeLines: 2, nextStyleKey: 'new-act' }),
  element('section', 'Section', { bold: true }),
  element('synopsis', 'Synopsis', { italic: true }),
  element('boneyard', 'Boneyard'),
];

function proseStyles(spacing: Partial<ParagraphStyle>, body: Partial<ParagraphStyle>): ParagraphStyle[] {
  const prose = (key: string, name: string, settings: Partial<ParagraphStyle>): ParagraphStyle => ({
    ...PLAIN,
    key,
    name,
    ...spacing,
    ...settings,
  });
  return [
    prose('body', 'Body', body),
    prose('chapter-heading', 'Chapter Heading', { alignment: 'center', keepWithNext: true, pageBreakBefore: true }),
    prose('heading', 'Heading', { bold: true, keepWithNext: true }),
    prose('quotation', 'Quotation', { leftIndentIn: 0.5, rightIndentIn: 0.5, nextStyleKey: 'quotation' }),
    prose('scene-break', 'Scene Break', { alignment: 'center', keepWithNext: true }),
  ];
}

const INCH_MARGINS: PageSetup = { paper: 'letter', topIn: 1, bottomIn: 1, leftIn: 1, rightIn: 1 };

export const TEMPLATES: Readonly<Record<ProjectKind, Template>> = {
  manuscript: {
    name: 'Manuscript',
    styles: proseStyles({ lineSpacing: 2 }, { firstLineIndentIn: 0.5 }),
    page: INCH_MARGINS,
    header: { ...NO_RUNNING_TEXT, right: '{lastname} / {title} / {page}' },
    openingStyleKey: 'body',
  },
  screenplay: {
    name: 'Screenplay',
    styles: SCREENPLAY_STYLES,
    page: { ...INCH_MARGINS, leftIn: 1.5 },
    header: { ...NO_RUNNING_TEXT, right: '{page}.' },
    openingStyleKey: 'scene-heading',
  },
  other: {
    name: 'Blank',
    styles: proseStyles({ spaceBeforeLines: 1 }, {}),
    page: INCH_MARGINS,
    header: NO_RUNNING_TEXT,
    openingStyleKey: 'body',
  },
};

const CONTINUATION_MARKS: Readonly<Record<Language, Pick<Continuations, 'more' | 'continued'>>> = {
  en: { more: '(MORE)', continued: "(CONT'D)" },
  fr: { more: '(À SUIVRE)', continued: '(SUITE)' },
  es: { more: '(MÁS)', continued: '(CONTINÚA)' },
};

export function standardStyleSheet(kind: ProjectKind, language: Language, id: string): StyleSheet {
  const { name, styles, page } = TEMPLATES[kind];
  const continuations = { ...CONTINUATION_MARKS[language], atPageBreaks: true, afterAction: true };
  return { id, name, styles, page, continuations };
}
