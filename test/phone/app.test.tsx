import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { routes } from '@/constants/routes';
import { appLibrary } from '@/platform/library';
import { Directory, File, Paths, phoneDisk } from '@test/support/phoneFileSystem';
import { manuscript } from '@test/support/projects';

// A DOM component needs a web view, so the browser tests cover these two.
jest.mock('@/editor/TextEditor', () => ({ __esModule: true, default: () => null }));
jest.mock('@/editor/preview/PagePreview', () => ({ __esModule: true, default: () => null }));
jest.mock('expo-file-system', () => require('@test/support/phoneFileSystem'));
jest.mock('expo-crypto', () => require('@test/support/phoneCrypto'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///app/Caches/font.ttf' }) }) },
}));

const novel = manuscript([['Salt <b> & tar.'], ['Rope.']], { author: 'Ada Quill' });
const [chapter] = novel.documents;
const PDF_NAME = 'Quill - Slack Water.pdf';
const contentOf = async (file: File) => new TextDecoder().decode(await file.bytes());
const rejection = (code: string) => Object.assign(new Error(code), { code });

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 20_000 }));
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0), { timeout: 20_000 });
}

beforeAll(async () => {
  new File(Paths.cache, 'font.ttf').write('font');
  await appLibrary.add({ project: novel, images: new Map() });
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, '1F3A.pdf');
    file.write('%PDF');
    return { uri: file.uri, numberOfPages: 7 };
  });
});

test('every screen draws', async () => {
  renderRouter('app');
  expect(await screen.findByText('Slack Water')).toBeOnTheScreen();
  const screens = [
    [routes.trash, 'Trash'],
    [routes.settings, 'Settings'],
    [routes.sync, /WebDAV/],
    [routes.import(), 'Import'],
    [routes.outline(novel.id), 'Documents'],
    [routes.cards(novel.id), 'Cards from chapters'],
    [routes.sheets(novel.id), 'Plot'],
    [routes.write(novel.id, chapter.id), 'Chapter 1'],
    [routes.history(novel.id, chapter.id), 'Version history'],
    [routes.styles(novel.id), 'Quotation'],
    [routes.style(novel.id, 'body'), 'Next style'],
    [routes.runningText(novel.id, chapter.id), 'Footer'],
    [routes.details(novel.id), 'Last name'],
    [routes.deleted(novel.id), /deleted/i],
    [routes.export(novel.id), /2 pages/],
  ] as const;
  for (const [route, text] of screens) {
    act(() => router.push(route));
    expect(await screen.findAllByText(text, {}, { timeout: 20_000 })).not.toHaveLength(0);
  }
});

test('a PDF is made by the system from self-contained pages, and leaves under its own name', async () => {
  renderRouter('app', { initialUrl: routes.export(novel.id) });
  await press('Share');
  const [[{ html, ...options }]] = jest.mocked(printToFileAsync).mock.calls;
  expect(options).toEqual({ width: 612, height: 792, textZoom: 100 });
  expect(html).toMatch(
    /src:url\(data:font\/ttf;base64,Zm9udA==\).*Quill \/ Slack Water \/ 1.*Salt &lt;b&gt; &amp; tar\./,
  );
  const [[uri, { mimeType }]] = jest.mocked(shareAsync).mock.calls;
  expect([new File(uri).name, await contentOf(new File(uri)), mimeType]).toEqual([PDF_NAME, '%PDF', 'application/pdf']);

  await press('E-mail');
  expect(screen.getByText(/No mail account is set up/)).toBeOnTheScreen();
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(true);
  await press('E-mail');
  expect(composeAsync).toHaveBeenCalledWith({ subject: 'Quill - Slack Water', attachments: [uri] });

  jest.mocked(printAsync).mockRejectedValueOnce(rejection('ERR_PRINT_INCOMPLETE'));
  await press('Print');
  expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/1F3A\.pdf$/) });
  expect(screen.queryByText('Could not export')).toBeNull();
});

test('saving to a folder replaces nothing, leaves no half file, and may be called off', async () => {
  const folder = new Directory(Paths.cache, 'Picked');
  folder.create();
  renderRouter('app', { initialUrl: routes.export(novel.id) });
  fireEvent.press(await screen.findByRole('radio', { name: 'Plain text' }));

  Directory.pickDirectoryAsync.mockRejectedValueOnce(
    rejection(Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED'),
  );
  await press('Save to files');
  expect(screen.queryByText('Could not export')).toBeNull();

  Directory.pickDirectoryAsync.mockResolvedValue(folder);
  phoneDisk.capacity = 0;
  await press('Save to files');
  expect(screen.getByText('Could not export')).toBeOnTheScreen();
  expect(folder.list()).toEqual([]);

  phoneDisk.capacity = Infinity;
  await press('Save to files');
  expect(await contentOf(new File(folder, 'Quill - Slack Water.txt'))).toContain('Salt <b> & tar.');

  if (Platform.OS === 'ios') for (const _ of [1, 2]) await press('Shared folder');
  const shared = Paths.document.list().filter((entry) => entry instanceof File);
  expect(shared.map(({ name }) => name)).toEqual(
    Platform.OS === 'ios' ? ['Quill - Slack Water.txt', 'Quill - Slack Water 2.txt'] : [],
  );
});
