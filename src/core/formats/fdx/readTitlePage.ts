import { childOf, childrenOf, type XmlElement } from '../xml';
import { titlePageFromLayout, type LaidOutLine, type TitlePageFindings } from '../titlePageLayout';
import { flagOf } from './readAttributes';
import { ownText } from './readParagraph';

const LINES_PER_PAGE = 58;

/** What Final Draft's templates put on a title page until the writer types over it. */
const PLACEHOLDER = new RegExp(
  `^\\(?(${[
    'script title',
    'name of project',
    'name of first writer',
    'based on, if any',
    'names of subsequent writers,',
    'in order of work performed',
    'current writer, date',
    'name \\(of company, if applicable\\)',
    'address',
    'phone number',
    'email address',
  ].join('|')})\\)?$`,
  'i',
);

export interface TitlePages {
  readonly front: TitlePageFindings | undefined;
  /** The lines of any further pages, such as a cast list or an epigraph. */
  readonly further: string[];
}

export function readTitlePage(root: XmlElement): TitlePages {
  const front: LaidOutLine[] = [];
  const further: string[] = [];
  let row = 0;
  for (const paragraph of childrenOf(childOf(root, 'TitlePage', 'Content'), 'Paragraph')) {
    if (flagOf(paragraph, 'StartsNewPage') && front.length > 0) row = LINES_PER_PAGE;
    const lines = ownText(paragraph).split('\n');
    const fits = row + lines.length <= LINES_PER_PAGE;
    const alignment = paragraph.attributes.Alignment?.toLowerCase();
    for (const line of lines) {
      row++;
      if (line.trim() === '') continue;
      if (!fits) further.push(line.trim());
      else if (alignment === 'center' || alignment === 'right') front.push({ text: line.trim(), row, alignment });
      else {
        const [left, ...right] = line.split('\t');
        front.push({ text: left.trim(), row, alignment: 'left' });
        front.push({ text: right.join(' ').trim(), row, alignment: 'right' });
      }
    }
  }
  const typed = front.filter(({ text }) => text !== '' && !PLACEHOLDER.test(text));
  const isUntouched = typed.every(({ text }) => /\bby$/i.test(text));
  return { front: isUntouched ? undefined : titlePageFromLayout(typed), further };
}
