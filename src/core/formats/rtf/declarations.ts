import { outlineLevelOf } from '../richText/source';
import { CHARSET_CODE_PAGES, WINDOWS_LATIN } from './codePages';
import type { Declarations, Destination } from './state';

const UTF_8 = 65001;

/** Only the code page of each font matters, since fonts are not kept. */
export function fontTable(declared: Declarations): Destination {
  let font = 0;
  return {
    text: () => undefined,
    control(name, value = 0) {
      const charsetPage = name === 'fcharset' ? CHARSET_CODE_PAGES.get(value) : undefined;
      const isUtf8File = declared.codePage === UTF_8 && charsetPage === WINDOWS_LATIN;
      if (name === 'f') font = value;
      else if (name === 'cpg') declared.fontCodePages.set(font, value);
      else if (charsetPage !== undefined && !isUtf8File) declared.fontCodePages.set(font, charsetPage);
      return name === 'f';
    },
  };
}

/** Each entry ends with a semicolon. Character and table styles are starred, and so never reach here. */
export function styleTable({ styles }: Declarations): Destination {
  const blank = { number: 0, name: '', outlineLevel: undefined as number | undefined };
  let entry = { ...blank };
  return {
    text(text) {
      entry.name += text;
      if (!text.includes(';')) return;
      // Aliases follow a comma.
      const name = entry.name.split(/[;,]/, 1)[0].trim().toLowerCase();
      styles.set(entry.number, { name, outlineLevel: entry.outlineLevel });
      entry = { ...blank };
    },
    control(name, value) {
      if (name === 's') entry.number = value ?? 0;
      else if (name === 'cs' || name === 'ds' || name === 'ts') entry.number = -1;
      else if (name === 'outlinelevel') entry.outlineLevel = outlineLevelOf(value);
      return name === 's';
    },
  };
}
