import { showcaseNovel, showcaseScript } from '@test/support/pageFixtures';
import { layOut, paintOptions } from '@test/support/pages';

import { expectSamePrint } from './support/painters';
import { test } from './support/test';

test("the phones' HTML prints as the same pages as the PDF painter's, within a point", async ({ page }) => {
  const novel = showcaseNovel();
  const { styleSheet } = novel.project;
  const onA4 = { ...novel.project, styleSheet: { ...styleSheet, page: { ...styleSheet.page, paper: 'a4' as const } } };
  for (const { project, images } of [showcaseScript(), { ...novel, project: onA4 }]) {
    await expectSamePrint(page, await layOut(project), paintOptions({ images }));
  }
});
