import type { Locator, Page } from '@playwright/test';

import { screenplay } from '@test/support/projects';

import { seedProject } from './support/seedProject';
import { expect, test } from './support/test';

const ACTION = 'The tide turns.';

/** Android's web view enlarges type, and no other length, by the system's font size. So does this rule. */
async function enlargeType(page: Page) {
  await page.addStyleTag({ content: '.preview, .foolscap-editor { text-size-adjust: 150% !important }' });
}

function widthOfText(line: Locator) {
  return line.evaluate(async (element) => {
    await document.fonts.ready;
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width;
  });
}

test("the web view's own enlarging changes neither the editor nor the preview", async ({ page }) => {
  const project = screenplay([['action', ACTION]]);
  await seedProject(page, project);
  await page.goto(`/project/${project.id}`);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();

  async function measure() {
    await press('Write');
    const inEditor = await widthOfText(page.locator('.ProseMirror p', { hasText: ACTION }));
    await press('Back');
    await press('Export');
    await press('Preview');
    const inPreview = await widthOfText(page.getByRole('region', { name: 'Preview' }).getByText(ACTION));
    const inControl = await widthOfText(page.getByRole('button', { name: 'Zoom in' }));
    await press('Back');
    await press('Back');
    return { inEditor, inPreview, inControl };
  }

  const usual = await measure();
  await enlargeType(page);
  expect(await measure()).toEqual({
    inEditor: expect.closeTo(usual.inEditor, 0),
    inPreview: expect.closeTo(usual.inPreview, 0),
    inControl: expect.closeTo(usual.inControl * 1.5, -0.5),
  });
});
