import { manuscript, screenplay } from '@test/support/projects';

import { anchorComment } from '../model/comments';
import { EMPTY_TITLE_PAGE } from '../model/create';
import { createParagraph } from '../model/paragraph';
import type { ExportOptions, Project } from '../model/project';
import { exportFileStem, safeFileStem } from './fileName';
import { exportedProject, prepareExport, UnreadableDocumentChosen } from './prepareExport';

const withOptions = (project: Project, options: Partial<ExportOptions>) => ({
  ...project,
  exportOptions: { ...project.exportOptions, ...options },
});

test('exports the chosen chapters in outline order, with the count of the whole book', () => {
  const project = manuscript([['Oak.'], ['Elm tree.'], ['Ash.']]);
  const [first, , third] = project.documents;
  const prepared = prepareExport({ project, images: new Map() }, { documentIds: [third.id, first.id] });
  expect(prepared.project.documents).toEqual([first, third]);
  expect(prepared.bookWordCount).toBe(4);
});

test('leaves the trash behind, and takes notes only as research', () => {
  const whole = manuscript([['Oak.'], ['Elm.'], ['Ash.']]);
  const [chapter, second, third] = whole.documents;
  const note = { ...third, kind: 'note' as const };
  const project = { ...whole, documents: [chapter, { ...second, deletedAt: second.updatedAt }, note] };
  expect(exportedProject(project).documents).toEqual([chapter]);
  expect(exportedProject(project, { withResearch: true }).documents).toEqual([chapter, note]);
  expect(exportedProject(withOptions(project, { anonymous: true }), { withResearch: true }).documents).toHaveLength(1);
});

test('refuses a damaged document instead of exporting its placeholder', () => {
  const project = manuscript([['Oak.']]);
  const documents = [{ ...project.documents[0], unreadable: true as const }];
  expect(() => exportedProject({ ...project, documents })).toThrow(UnreadableDocumentChosen);
});

test.each([{ anonymous: true }, { includeNotes: false }])('with %o no aside leaves the app', (options) => {
  const action = createParagraph('action', [{ text: 'Rain ' }, { text: 'secret ', omitted: true }, { text: 'falls.' }]);
  const project = screenplay([['section', 'secret'], ['synopsis', 'secret'], anchorComment(action, 'c', 0, 4)]);
  const comments = [{ id: 'c', text: 'secret', quotation: 'Rain', resolved: false, createdAt: '' }];
  const exported = exportedProject(
    withOptions({ ...project, documents: [{ ...project.documents[0], comments }] }, options),
  );
  expect(exported.documents[0].paragraphs).toEqual([createParagraph('action', 'Rain falls.')]);
  expect(JSON.stringify(exported)).not.toContain('secret');
});

test('an anonymous export names the author nowhere outside the story', () => {
  const titlePage = {
    ...EMPTY_TITLE_PAGE,
    title: 'Ada Quill’s Harbor',
    source: 'Based on a true story\nas told to Ms Quill',
    contact: 'aq@example.org',
    copyright: '© Ada Quill',
  };
  const project = screenplay([['action', 'Rain.']], { title: 'Harbor, by Ada Quill', author: 'Ada Quill', titlePage });
  const header = { left: 'QUILL / Harbor', center: '', right: '{page}.' };
  const exported = exportedProject(
    withOptions({ ...project, documents: [{ ...project.documents[0], header }] }, { anonymous: true }),
  );
  expect(JSON.stringify(exported)).not.toMatch(/quill|\bada\b|example/i);
  expect(exported.titlePage).toMatchObject({ title: 'Harbor', source: 'Based on a true story' });
  expect(exported.documents[0].header).toEqual({ ...header, left: 'Harbor' });
  expect(exportFileStem(exported)).toBe('Harbor');
  expect(exportFileStem({ ...project, title: 'Harbor' })).toBe('Quill - Harbor');
});

test.each([
  ['../../Who? Me: 100%', 'Who Me 100'],
  ['con', 'con_'],
  ['...', 'Foolscap'],
  ['🌊'.repeat(120), '🌊'.repeat(56)],
])('%s makes a safe file name', (title, stem) => {
  expect(safeFileStem(title)).toBe(stem);
});
