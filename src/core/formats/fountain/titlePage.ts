import type { TitlePage } from '../../model/project';
import { joinAuthors, type TitlePageFindings } from '../titlePageLayout';
import type { Line } from './asides';
import { withoutEmphasis } from './emphasis';

export type TitleField = keyof TitlePage | 'author';

/** In the order that they are written. */
export const TITLE_KEYS: readonly (readonly [TitleField, string])[] = [
  ['title', 'Title'],
  ['credit', 'Credit'],
  ['author', 'Author'],
  ['source', 'Source'],
  ['draftDate', 'Draft date'],
  ['contact', 'Contact'],
  ['copyright', 'Copyright'],
  ['notes', 'Notes'],
];

const FIELDS = new Map<string, TitleField>([
  ...TITLE_KEYS.map(([field, key]) => [key.toLowerCase(), field] as const),
  ['authors', 'author'],
  ['date', 'draftDate'],
  ['contact info', 'contact'],
  ['titre', 'title'],
  ['auteur', 'author'],
  ['título', 'title'],
  ['autor', 'author'],
]);

const KEY = /^([^\s:!.@>~#=*_][^:]{0,30}):(.*)$/;
const fieldOf = (key: string | undefined): TitleField | undefined => FIELDS.get(key?.trim().toLowerCase() ?? '');

/** A title page opens with a key and holds one that we know, so that `FADE IN:` is not taken for one. */
export function isTitleBlock(block: readonly string[]): boolean {
  return KEY.test(block[0] ?? '') && block.some((line) => fieldOf(KEY.exec(line)?.[1]));
}

export interface FoundTitlePage {
  readonly findings: TitlePageFindings;
  /** The index of the first line after it. */
  readonly end: number;
}

export function readTitlePage(lines: readonly Line[]): FoundTitlePage | undefined {
  const start = lines.findIndex(({ text }) => text !== '');
  if (start < 0) return undefined;
  let end = start;
  while (end < lines.length && (lines[end].text !== '' || lines[end].lead !== '')) end++;
  const block = lines.slice(start, end);
  if (!isTitleBlock(block.map(({ text }) => text))) return undefined;

  const values: Partial<Record<TitleField, string[]>> = {};
  let field = 'notes' as TitleField;
  for (const line of block) {
    const isIndented = line !== block[0] && /^(?:\t| {2})/.test(line.raw);
    const [, key, rest] = (isIndented ? null : KEY.exec(line.text)) ?? [];
    const known = fieldOf(key);
    // An unknown key keeps its words among the notes, unless it is a line of an address such as "Phone: …".
    field = known ?? (key === undefined || field === 'contact' ? field : 'notes');
    const value = withoutEmphasis(known ? rest : line.text).trim();
    if (value !== '') (values[field] ??= []).push(value);
  }
  const { title = [], author = [], ...others } = values;
  const titlePage = Object.fromEntries(Object.entries(others).map(([name, parts]) => [name, parts.join('\n')]));
  return { findings: { title: title.join('\n'), author: joinAuthors(author), titlePage }, end };
}
