import type { Findings } from '../importedProject';
import type { CleanParagraph } from './cleanParagraphs';
import type { SourceText } from './source';
import { TITLE_STYLE_NAMES, type TitleField } from './titleStyles';

const FIELDS_BY_STYLE = new Map(
  Object.entries(TITLE_STYLE_NAMES).map(([field, name]) => [name.toLowerCase(), field as TitleField]),
);
/** What programs put in a file's properties when nobody has: none of it should reach a manuscript's header. */
const STOCK_AUTHOR =
  /^((microsoft office |windows )?user|admin(istrator)?|owner|author|un-?named|unknown|python-docx)$/i;
const STOCK_TITLE = /^(word document|untitled( document)?|document ?\d*)$/i;
/** The word count, which follows a tab on the first line of the contact details. */
const WORD_COUNT = /\t[^\t\n]*\d[^\t\n]*(?=\n|$)/;

export interface TitleAndText extends Pick<Findings, 'title' | 'author' | 'titlePage'> {
  readonly paragraphs: readonly CleanParagraph[];
}

/** A title page that we wrote goes back to its fields. Any other stays in the text, where none of it can be lost. */
export function readTitle(source: SourceText, all: readonly CleanParagraph[]): TitleAndText {
  const stated = {
    title: STOCK_TITLE.test(source.title.trim()) ? '' : source.title.trim(),
    author: STOCK_AUTHOR.test(source.author.trim()) ? '' : source.author.trim(),
  };
  const fields: Partial<Record<TitleField, string>> = {};
  let count = 0;
  for (const { styleName, text, leftIndent } of all) {
    const field = FIELDS_BY_STYLE.get(styleName);
    if (!field && (text !== '' || count === 0)) break;
    // With no contact details the count is alone on its line, and its tab was taken for an indent.
    const whole = field === 'contact' && leftIndent > 0 ? `\t${text}` : text;
    if (field) fields[field] = fields[field] ? `${fields[field]}\n${whole}` : whole;
    count++;
  }
  if (count === 0) {
    const title = all.find(({ styleName, text }) => styleName === 'title' && text !== '')?.text;
    return { ...stated, title: title ?? stated.title, paragraphs: all };
  }

  const { title = stated.title, byline = '', author: named, ...titlePage } = fields;
  const isSigned = stated.author !== '' && byline.endsWith(stated.author);
  const author = named ?? (isSigned || byline === '' ? stated.author : byline.replace(/^(by|par|por) /, ''));
  const contact = (fields.contact ?? '').replace(WORD_COUNT, '').trim();
  const credit = fields.credit ?? byline.slice(0, byline.length - author.length).trim();
  const [first, ...rest] = all.slice(count);
  return {
    title: title === stated.title.toUpperCase() ? stated.title : title,
    author,
    titlePage: { ...titlePage, credit, contact: contact === author ? '' : contact },
    paragraphs: first ? [{ ...first, startsPage: false }, ...rest] : [],
  };
}
