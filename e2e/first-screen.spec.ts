import { gzipSync } from 'node:zlib';

import { expect, test } from './support/test';

test('the first screen loads at most 750 KB of gzipped JavaScript, and nothing from elsewhere', async ({
  page,
  baseURL,
}) => {
  const scripts: Promise<Buffer>[] = [];
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('response', (response) => void (response.url().endsWith('.js') && scripts.push(response.body())));
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(page.getByRole('button', { name: 'New project' })).toBeVisible();

  const bytes = (await Promise.all(scripts)).reduce((sum, script) => sum + gzipSync(script).length, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(750_000);
  expect([...origins]).toEqual([baseURL]);
});

test('an address that leads nowhere offers the library', async ({ page }) => {
  await page.goto('/project/gone/cards');
  await expect(page.getByRole('heading', { name: 'This project cannot be opened' })).toBeVisible();
  await page.goto('/nowhere');
  await page.getByRole('button', { name: 'Go to the library' }).click();
  await expect(page.getByRole('button', { name: 'New project' })).toBeVisible();
});
