import {
  DocumentDefaults,
  StyleForParagraph,
  type IParagraphOptions,
  type IRunOptions,
  type IStylesOptions,
} from 'docx';

import type { Marks } from '../../model/paragraph';
import type { Language } from '../../model/project';
import { WORD_FONTS, type BlockFormat, type WordStyle } from '../richText/wordStyles';
import { xmlCharacters } from '../xml';

type Layout = Pick<IParagraphOptions, 'alignment' | 'indent' | 'spacing' | 'keepNext' | 'tabStops'>;

const LOCALES: Readonly<Record<Language, string>> = { en: 'en-US', fr: 'fr-FR', es: 'es-ES' };

export function layoutOptions(format: Partial<BlockFormat>): Layout {
  const { alignment, left, right, firstLine, before, after, line, isLineExact, keepWithNext, tabs } = format;
  const firstIndent = firstLine !== undefined && firstLine < 0 ? { hanging: -firstLine } : { firstLine };
  const lineRule = line === undefined ? undefined : isLineExact ? 'exact' : 'auto';
  return {
    alignment,
    keepNext: keepWithNext,
    indent: (left ?? right ?? firstLine) === undefined ? undefined : { left, right, ...firstIndent },
    spacing: (before ?? after ?? line) === undefined ? undefined : { before, after, line, lineRule },
    tabStops: tabs?.map(({ alignment: type, position }) => ({ type, position })),
  };
}

type Look = Pick<Marks, 'font' | 'sizePt' | 'color'> & Partial<Record<'bold' | 'italic' | 'underline', boolean>>;

export function runOptions({ bold, italic, underline, font, sizePt, color }: Look): IRunOptions {
  return {
    bold: bold || undefined,
    italics: italic || undefined,
    underline: underline ? { type: 'single' } : undefined,
    font: font && WORD_FONTS[font],
    size: sizePt && Math.round(sizePt * 2),
    color: color?.slice(1).toUpperCase(),
  };
}

/** Replaces the library's own styles, whose headings are blue and whose names would clash with ours. */
export function stylesOptions(styles: readonly WordStyle[], language: Language): IStylesOptions {
  const [{ font, sizePt }] = styles;
  const defaults = new DocumentDefaults({
    run: { ...runOptions({ font, sizePt }), language: { value: LOCALES[language] } },
  });
  const paragraph = { widowControl: true } as Layout;
  const normal = new StyleForParagraph({ id: 'Normal', name: 'Normal', quickFormat: true, paragraph });
  return {
    importedStyles: [defaults, normal],
    paragraphStyles: styles.map((style) => ({
      id: style.id,
      name: xmlCharacters(style.name),
      basedOn: 'Normal',
      next: style.nextId,
      quickFormat: style.nextId !== undefined,
      paragraph: { ...layoutOptions(style.format), outlineLevel: style.outlineLevel },
      run: runOptions(style),
    })),
  };
}
