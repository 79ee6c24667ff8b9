import { CORPUS, hasCorpus } from '@test/support/corpus';
import { layOut, paintOptions } from '@test/support/pages';
import { screenplay } from '@test/support/projects';
import { readFileSync } from 'node:fs';

import { parseFountain } from '@/core/formats/fountain/parse';

import { expectSamePrint } from '../support/painters';
import { test } from '../support/test';

if (hasCorpus) {
  test('both painters agree on every line of a feature script', async ({ page }) => {
    const script = screenplay(parseFountain(readFileSync(`${CORPUS}/fountain/big-fish.fountain`, 'utf8')));
    await expectSamePrint(page, await layOut(script), paintOptions());
  });
}
