import { CORPUS, hasCorpus } from '@test/support/corpus';
import { libreOfficeText } from '@test/support/officePrograms';
import { allText, linesOf, read } from '@test/support/wordProcessing';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { childOf, childrenOf, parseXml, type XmlElement } from '@/core/formats/xml';
import { openZip } from '@/core/formats/zip';

const filesIn = (folder: string, ending: string) =>
  readdirSync(join(CORPUS, folder))
    .filter((name) => name.endsWith(ending))
    .map((name) => [name, new Uint8Array(readFileSync(join(CORPUS, folder, name)))] as const);

const wordsOf = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\u00ad/g, '')
    .match(/\p{L}+/gu) ?? [];

/** The words that `text` has fewer of than `reference`. */
function missingWords(reference: string, text: string): string[] {
  const left = new Map<string, number>();
  for (const word of wordsOf(text)) left.set(word, (left.get(word) ?? 0) + 1);
  return wordsOf(reference).filter((word) => left.set(word, (left.get(word) ?? 0) - 1).get(word)! < 0);
}

const SCRIVENER_MARKERS =
  /<!?\$Scr\w*(::\d+)?>|\{\$SCRImageLink.*?\}|\{\\Scrv_annot.*?\\text=|\{\\Scrv_\w+=|\\end_Scrv_\w+\}/g;
const LEAKED =
  /\\(par|pard|plain|rtf1|fs\d+|'[0-9a-f]{2}|u-?\d+)\b|\$Scr[_K]|Scrv_|SCRImage|scriv(cmt|lnk):|HYPERLINK "|\ufffd/;

/** The texts and synopses of every binder item outside the trash, found with none of the reader's own logic. */
async function binderFiles(bytes: Uint8Array) {
  const files = await openZip(bytes);
  const manifest = files.paths.find((path) => /^[^/]+\/[^/]+\.scrivx$/.test(path))!;
  const keysOf = (parent?: XmlElement): string[] =>
    childrenOf(parent, 'BinderItem')
      .filter(({ attributes }) => attributes.Type !== 'TrashFolder')
      .flatMap((item) => [(item.attributes.ID ?? item.attributes.UUID)!, ...keysOf(childOf(item, 'Children'))]);
  const keys = new Set(keysOf(childOf(parseXml(new TextDecoder().decode(await files.read(manifest))), 'Binder')));
  const own = files.paths.filter((path) => keys.has(/\/Files\/(?:Docs|Data)\/([0-9A-F-]+)/.exec(path)?.[1] ?? ''));
  const contents = (ending: string) =>
    Promise.all(own.filter((path) => path.endsWith(ending)).map(async (path) => (await files.read(path))!));
  return {
    texts: await contents('.rtf'),
    synopses: (await contents('synopsis.txt')).map((one) => new TextDecoder().decode(one)),
  };
}

(hasCorpus ? describe : describe.skip)('real files', () => {
  test("every RTF file has all the words of LibreOffice's reading, and no markup", async () => {
    const files = filesIn('rtf', '.rtf');
    const readings = libreOfficeText(
      files.map(([, bytes]) => bytes),
      'rtf',
    );
    expect(files.length).toBeGreaterThan(15);
    for (const [index, [name, bytes]] of files.entries()) {
      const result = await read(bytes);
      const text = allText(result.project);
      expect([name, LEAKED.exec(text)?.[0]]).toEqual([name, undefined]);
      // LibreOffice's text keeps what a tracked change deletes.
      if (name === 'libreoffice-tracked-deletions.rtf') expect(linesOf(result)).toEqual(['ac', 'df']);
      else expect([name, missingWords(readings[index], text)]).toEqual([name, []]);
    }
  });

  test('every RTF file with an expected text has exactly its words', async () => {
    for (const [name, expected] of filesIn('rtf', '.expected.txt')) {
      const result = await read(readFileSync(join(CORPUS, 'rtf', name.replace('.expected.txt', '.rtf'))));
      const words = wordsOf(linesOf(result).join('\n'));
      expect([name, words]).toEqual([name, wordsOf(new TextDecoder().decode(expected))]);
    }
  });

  test.each(hasCorpus ? filesIn('scrivener', '.zip') : [['', new Uint8Array()]])(
    "%s has all the words of LibreOffice's reading and of its synopses, and no markup",
    async (_name, bytes) => {
      const { texts, synopses } = await binderFiles(bytes);
      const reference = libreOfficeText(texts, 'rtf').map((text) =>
        text.replace(SCRIVENER_MARKERS, (marker) => (marker[0] === '<' ? '' : ' ')),
      );
      const text = allText((await read(bytes)).project);
      expect(texts.length).toBeGreaterThan(5);
      expect(LEAKED.exec(text)?.[0]).toBeUndefined();
      expect(missingWords([...reference, ...synopses].join('\n'), text)).toEqual([]);
    },
    300_000,
  );
});
