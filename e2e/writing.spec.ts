import { screenplay } from '@test/support/projects';

import { createProject } from './support/projects';
import { expect, test } from './support/test';
import { caretStyle, editor, expectLines, openDocument, pressTool, typeText } from './support/writing';

test('acceptance 1: a new screenplay opens on a Scene Heading in Courier Prime @tablet', async ({ page }) => {
  await createProject(page, 'Harbor', 'Screenplay');
  expect(await caretStyle(page)).toBe('scene-heading');
  await typeText(page, 'ext. pier - dawn');
  const heading = editor(page).locator('[data-style="scene-heading"]');
  await expect(heading).toHaveCSS('font-family', /^"Courier Prime"/);
  await expect(heading).toHaveText('EXT. PIER - DAWN', { useInnerText: true });
  const loadedFonts = () => [...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family);
  await expect.poll(async () => (await page.evaluate(loadedFonts)).join()).toContain('Courier Prime');
  await expect(page.getByText('p. 1 of 1 · 4 words')).toBeVisible();
});

test('acceptance 2: Return after a Character gives Dialogue @tablet', async ({ page }) => {
  await openDocument(page, screenplay([['action', '']]));
  await page.getByRole('radio', { name: 'Character' }).click();
  await typeText(page, 'MAYA\n');
  await expectLines(page, ['character: MAYA', 'dialogue: ']);
  expect(await caretStyle(page)).toBe('dialogue');
  await expect(page.getByRole('radio', { name: 'Dialogue' })).toBeChecked();
});

test('acceptance 3: Tab on an empty Action makes it Character @tablet', async ({ page }) => {
  await openDocument(page, screenplay([['action', '']]));
  await page.keyboard.press('Tab');
  await expectLines(page, ['character: ']);
  await expect(editor(page)).toBeFocused();

  await pressTool(page, 'Next element');
  await expectLines(page, ['parenthetical: ']);
  await expect(editor(page)).toBeFocused();
});
