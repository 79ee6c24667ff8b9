import { elementsOf, readText, SLACK_WATER, writeAs } from '@test/support/scripts';
import { linesOf } from '@test/support/wordProcessing';

import { isChapterHeading } from './chapterHeadings';

const prose = (...lines: string[]) => readText(lines.join('\n'), 'Sample.txt');
const titlesOf = async (...paragraphs: string[]) =>
  (await prose(paragraphs.join('\n\n'))).project.documents.map(({ title, printsTitle }) => (printsTitle ? title : ''));

const WRAPPED = [
  'The tide had gone out further than anyone could remember, and the well-',
  'worn steps of the quay ran down into _a mud that nobody alive had ever',
  'walked_ on. Inés counted the boats twice, and then went to find the',
  'harbour master.',
];
const JOINED =
  'The tide had gone out further than anyone could remember, and the well-worn steps of the quay ran down into ' +
  '/a mud that nobody alive had ever walked/ on. Inés counted the boats twice, and then went to find the harbour master.';

test.each([
  'Chapter 1',
  'CHAPTER XIV. The Bell.',
  'Chapter Twenty-One: Salt',
  'Chapitre premier',
  'Capítulo III. De la marea',
  'Chapter 3 The Wreck',
  'Prologue',
  'ÉPILOGUE',
  'Part Two',
])('%s is a chapter heading', (text) => expect(isChapterHeading(text)).toBe(true));

test.each([
  'Chapter 3 was the hardest.',
  'Chapter and verse.',
  'Part of me stayed.',
  'Book it.',
  'Chapter 1.5 metres',
  'Prologues bore me.',
])('%s is not', (text) => expect(isChapterHeading(text)).toBe(false));

test('hard-wrapped prose is joined, and verse keeps its lines', async () => {
  const read = await prose(...WRAPPED, '', '  Haul away,', '  haul away.', '', '* * *', '', ...WRAPPED);
  expect(linesOf(read)).toEqual([JOINED, 'Haul away,', 'haul away.', '', JOINED]);
  expect(read.project.documents[0].paragraphs[3].style).toBe('scene-break');
  expect(read.simplified).toEqual(['line-wrapping']);
});

test('wrapped paragraphs with no blank line between them stay apart', async () => {
  expect(linesOf(await prose(...WRAPPED, ...WRAPPED))).toEqual([JOINED, JOINED]);
});

test('paragraphs that are a line each are left alone, even when they are of one length', async () => {
  const lines = Array.from({ length: 6 }, (_, index) => `She rowed out for the ${index}th time, with my_long_oars.`);
  const read = await prose(...lines);
  expect([linesOf(read), read.simplified]).toEqual([lines, []]);
});

test('poems under titles in capitals are no script', async () => {
  const { project } = await prose('SALT', 'It stings.', '', 'TAR', 'It sticks.', '', 'ROPE', 'It holds.');
  expect(project.kind).toBe('manuscript');
});

test('a list of contents stays in the front matter', async () => {
  const contents = ['Chapter 1. Salt', 'Chapter 2. Tar', 'Epilogue'];
  const book = ['Chapter 1. Salt', 'One.', 'Chapter 2. Tar', 'Two.', 'Epilogue', 'End.'];
  expect(await titlesOf(...contents, ...book)).toEqual(['', ...contents]);
  expect(await titlesOf(...contents, 'A foreword.', ...book)).toEqual(['', ...contents]);
});

test('chapters may be headed by a part, by Markdown or by a number alone', async () => {
  expect(await titlesOf('Part One', 'Chapter 1\nThe Bell', 'One.')).toEqual(['Part One', 'Chapter 1 The Bell']);
  expect(await titlesOf('# Salt', 'One.', '# Tar', 'Two.')).toEqual(['Salt', 'Tar']);
  expect(await titlesOf('1', 'One.', '2', 'Two.', '3', 'Three.')).toEqual(['1', '2', '3']);
});

test('a heading too long for the outline opens its chapter, whole', async () => {
  const heading = `Capítulo II. ${'De lo que sucedió '.repeat(9).trim()}`;
  const read = await prose(heading, '', 'Nada.');
  expect(elementsOf(read)).toEqual([`chapter-heading: ${heading}`, 'body: Nada.']);
  expect(read.project.documents[0].title.length).toBeLessThanOrEqual(120);
});

test('a script laid out with spaces loses its page furniture and gets its elements', async () => {
  const read = await prose(
    '12   EXT. PIER - DAWN                                    12',
    '',
    '     Gulls wheel over a quay that has not seen a boat in a',
    '     month.',
    '',
    '                           IRIS',
    '                     (to nobody in',
    '                      particular)',
    '               Cast off, and keep low until we',
    '               are past the light.',
    '                           (MORE)',
    '',
    '\f                                                            2.',
    '',
    "                           IRIS (CONT'D)",
    '               Then row.',
    '',
    '                                                  FADE OUT.',
  );
  expect(elementsOf(read)).toEqual([
    'scene-heading: EXT. PIER - DAWN',
    'action: Gulls wheel over a quay that has not seen a boat in a month.',
    'character: IRIS',
    'parenthetical: (to nobody in particular)',
    'dialogue: Cast off, and keep low until we are past the light.\nThen row.',
    'transition: FADE OUT.',
  ]);
  expect(read.project.documents[0].paragraphs[0].sceneNumber).toBe('12');
});

test('a script that we write as text reads back as a script with its title page', async () => {
  const read = await readText(await writeAs('text', (await readText(SLACK_WATER)).project), 'Sample.txt');
  expect(read.project).toMatchObject({ kind: 'screenplay', title: 'Slack Water', author: 'Nora Quill' });
  expect(elementsOf(read).slice(3, 6)).toEqual([
    'character: IRIS',
    'parenthetical: (quietly)',
    'dialogue: Cast off. Keep low, and do not look at the lighthouse until I say so.',
  ]);
});
