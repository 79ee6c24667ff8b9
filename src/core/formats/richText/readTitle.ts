import type { Findings } from '../importedProject';
import type { CleanParagraph } from './cleanParagraphs';
import type { SourceText } from './source';
import { TITLE_STYLE_NAMES } from './titleStyles';

type TitleField = keyof typeof TITLE_STYLE_NAMES;

const FIELDS_BY_STYLE = new Map(
  Object.entries(TITLE_STYLE_NAMES).map(([field, name]) => [name.toLowerCase(), field as TitleField]),
);
/** What programs put in a file's properties when nobody has: none of it should reach a manuscript's header. */
const STOCK_AUTHOR =
  /^((microsoft office |windows )?user|admin(istrator)?|owner|author|un-?named|unknown|python-docx)$/i;
const STOCK_TITLE = /^(word document|untitled( document)?|document ?\d*)$/i;
const WORD_COUNT = /^(about|environ|unas) \d/;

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
  for (const { styleName, text, wasTabbed } of all) {
    const field = FIELDS_BY_STYLE.get(styleName);
    if (!field && (text !== '' || count === 0)) break;
    // With no contact details the count is alone on its line, and its tab was taken for an indent.
    const whole = field === 'contact' && wasTabbed ? `\t${text}` : text;
    if (field) fields[field] = fields[field] ? `${fields[field]}\n${whole}` : whole;
    count++;
  }
  if (count === 0) {
    const title = all.find(({ styleName, text }) => styleName === 'title' && text !== '')?.text;
    return { ...stated, title: title ?? stated.title, paragraphs: all };
  }

  const { title = stated.title, byline = '', author: named, wordCount: _count, ...titlePage } = fields;
  const isSigned = stated.author !== '' && byline.endsWith(stated.author);
  const author = named ?? (isSigned || byline === '' ? stated.author : byline.replace(/^(by|par|por) /, ''));
  // The top corners share their lines: contact details, a tab, then the word count or the date.
  const corners = (fields.contact ?? '').split('\n').map((line) => line.split('\t'));
  const contact = corners
    .map(([left]) => left)
    .join('\n')
    .trim();
  const date = corners.map(([, ...right]) => right.join(' ')).filter((right) => !WORD_COUNT.test(right));
  const draftDate = fields.draftDate ?? date.join('\n').trim();
  const credit = fields.credit ?? byline.slice(0, byline.length - author.length).trim();
  const [first, ...rest] = all.slice(count);
  return {
    title: title === stated.title.toUpperCase() ? stated.title : title,
    author,
    titlePage: { ...titlePage, credit, draftDate, contact: contact === author ? '' : contact },
    paragraphs: first ? [{ ...first, startsPage: false }, ...rest] : [],
  };
}
