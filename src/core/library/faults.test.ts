import {
  faultyFiles,
  libraryWith,
  noticesOf,
  shown,
  startLibrary,
  textsOf,
  typing,
  type Disk,
  type Fault,
} from '@test/support/library';
import { manuscript } from '@test/support/projects';
import { testEnvironment } from '@test/support/environment';

import type { Project } from '../model/project';
import type { Library } from './library';

const novel = () => manuscript([['Salt.'], ['Tar.'], ['Rope.']]);
const PHOTO = { id: 'photo', mime: 'image/png', width: 1, height: 1 } as const;
const IMAGES = new Map([['photo', Uint8Array.of(1, 2, 3, 4)]]);
const withPhoto = (project: Project) => ({ ...project, images: [PHOTO] });

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 2) }));
afterEach(() => jest.clearAllTimers());

/** All that a writer would find after a restart. */
async function contentsOf(disk: Disk) {
  const library = await startLibrary(new Map(disk));
  const { summaries, unreadable } = library.store.getState();
  expect(unreadable).toEqual([]);
  const projects = summaries.map(async (summary) => {
    const project = await library.open(summary.id);
    const images = await Promise.all(project.images.map((image) => library.readImage(project.id, image)));
    expect(summary.title).toBe(project.title);
    return `${project.title}: ${textsOf(project).join(' ')} ${images.join()}`.trim();
  });
  return (await Promise.all(projects)).sort();
}

const BEFORE = ['Slack Water: Salt.|Later. Tar. Rope.'];

const JOBS: [string, (library: Library, id: string) => Promise<unknown>, string[]][] = [
  [
    'a save',
    (library, id) => {
      library.update(id, (project) => ({ ...typing('B.', 1)(typing('A.')(project)), title: 'Ebb' }));
      return library.flush();
    },
    ['Ebb: Salt.|Later.|A. Tar.|B. Rope.'],
  ],
  [
    'an import as a new project',
    (library) =>
      library.add({
        project: withPhoto(manuscript([['One.'], ['Two.']], { title: 'New' }, testEnvironment(1))),
        images: IMAGES,
      }),
    ['New: One. Two. 1,2,3,4', ...BEFORE],
  ],
  [
    'an import into a project',
    (library, id) => library.commit(id, (project) => withPhoto(typing('B.', 2)(typing('A.', 1)(project))), IMAGES),
    ['Slack Water: Salt.|Later. Tar.|A. Rope.|B. 1,2,3,4'],
  ],
  [
    'a restore',
    (library, id) => library.restoreVersion(id, shown(library, id).documents[0].id, 1),
    ['Slack Water: Salt. Tar. Rope.'],
  ],
  ['a duplicate', (library, id) => library.duplicate(id, 'Copy'), ['Copy: Salt.|Later. Tar. Rope.', ...BEFORE]],
  ['a purge', (library, id) => library.purge(id), []],
];

describe.each(['fails', 'is cut off'] as Fault[])('when each write in turn %s', (fault) => {
  test.each(JOBS)('%s happens whole or not at all, and says which', async (name, job, after) => {
    const outcomes = new Set<string>();
    for (let nth = 1; ; nth++) {
      const disk: Disk = new Map();
      const { files, arm, hasStruck } = faultyFiles(disk);
      const { library, id } = await libraryWith(novel(), { files }, disk);
      await library.commit(id, typing('Later.'));

      arm(nth, fault);
      const outcome = await job(library, id).then(
        () => 'done',
        () => 'refused',
      );
      outcomes.add(outcome);
      expect(await contentsOf(disk)).toEqual(outcome === 'done' ? after : BEFORE);

      if (outcome === 'refused' && name === 'a save') expect(noticesOf(library)).toEqual(['save-failed']);
      else if (outcome === 'refused') expect(textsOf(shown(library, id))).toEqual(['Salt.|Later.', 'Tar.', 'Rope.']);
      if (outcome === 'refused' && fault === 'fails') {
        await (name === 'a save' ? jest.advanceTimersByTimeAsync(1100) : job(library, id));
        expect(await contentsOf(disk)).toEqual(after);
        expect(noticesOf(library)).toEqual([]);
      }
      jest.clearAllTimers();
      if (!hasStruck()) break;
    }
    expect(outcomes).toEqual(new Set(['refused', 'done']));
  });

  test('pruning leaves every listed version readable', async () => {
    for (let nth = 6; nth < 34; nth++) {
      const disk: Disk = new Map();
      const { files, arm, hasStruck } = faultyFiles(disk);
      const { library, id, documentId } = await libraryWith(novel(), { files }, disk);
      for (let save = 0; save < 11; save++) await library.commit(id, typing('x'));
      arm(nth, fault);
      await library.commit(id, typing('last'));
      await jest.advanceTimersByTimeAsync(0);
      expect(hasStruck()).toBe(true);

      const restarted = await startLibrary(new Map(disk));
      const versions = await restarted.listVersions(id, documentId);
      const texts = await Promise.all(
        versions.map(({ generation }) => restarted.readVersion(id, documentId, generation)),
      );
      expect(texts.map(({ paragraphs }) => paragraphs.length)).toEqual([13, 12, 11, 1]);
    }
  });
});

test('the next start clears away an import that was cut off', async () => {
  const disk: Disk = new Map();
  const { files, arm } = faultyFiles(disk);
  const library = await startLibrary(disk, { files });
  arm(4, 'is cut off');
  await expect(library.add({ project: novel(), images: new Map() })).rejects.toThrow();
  expect([...disk.keys()].some((path) => path.includes('/documents/'))).toBe(true);
  await startLibrary(disk);
  expect([...disk.keys()].filter((path) => path.startsWith('projects/'))).toEqual([]);
});

test('a project that could not be read back is refused before it is stored', async () => {
  const library = await startLibrary(new Map());
  await expect(library.add({ project: { ...novel(), id: '../out' }, images: new Map() })).rejects.toThrow();
  await expect(library.add({ project: { ...novel(), createdAt: 'soon' }, images: new Map() })).rejects.toThrow(
    'createdAt',
  );
  expect(library.store.getState().summaries).toEqual([]);
});

test('storage that cannot be listed fails the start, which can be tried again', async () => {
  const { disk } = await libraryWith(novel());
  const { files } = faultyFiles(disk);
  const list = jest.fn(files.list).mockRejectedValueOnce(new Error('Busy'));
  const library = await startLibrary(disk, { files: { ...files, list } });
  expect(library.store.getState().status).toBe('failed');
  await library.start();
  expect(library.store.getState()).toMatchObject({ status: 'ready', summaries: [{ title: 'Slack Water' }] });
});
