import { screenplay } from '@test/support/projects';

import { seedProject } from './support/seedProject';
import { expect, test } from './support/test';

test('a menu or a sheet gives the focus to its first control, and a tap outside closes it', async ({ page }) => {
  await seedProject(page, screenplay([['action', 'Rain.']]));
  await page.goto('/');
  await page.getByRole('button', { name: 'Actions for Harbor' }).press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Rename' })).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('menuitem', { name: 'Delete' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.touchscreen.tap(20, 20);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
