import { manuscript } from '@test/support/projects';
import { startDavServer } from '@test/support/sync/davServer';
import { DEBIAN_SERVERS } from '@test/support/sync/debianServers';
import type { Running } from '@test/support/sync/loopback';
import { CLIENT_ID, startOpenIdProvider } from '@test/support/sync/openIdProvider';

import { seedProject } from '../support/seedProject';
import { BASE_URL } from '../support/site';
import { button, editOfflineThenConflict, expectBadge, field, syncNow, test, toLibrary } from '../support/syncing';
import { expect } from '../support/test';

const running: Running[] = [];
test.afterEach(() => Promise.all(running.splice(0).map((server) => server.stop())));

for (const [name, start] of Object.entries(DEBIAN_SERVERS)) {
  test(`acceptance 7 and 8 against ${name}, in real time`, async ({ page, otherPage }) => {
    running.push(await start());
    await editOfflineThenConflict(page, otherPage, running[0].url, async () => undefined);
  });
}

test('OAuth signs in with oidc-provider, refreshes an expired token, and asks again once revoked', async ({ page }) => {
  const provider = await startOpenIdProvider(`${BASE_URL}/sync`);
  let lastToken = '';
  const server = await startDavServer({ accepts: (header) => provider.accepts((lastToken = header)) });
  running.push(provider, server);

  await seedProject(page, manuscript([['Oak.']]));
  await page.goto('/sync');
  await page.getByRole('radio', { name: 'OAuth' }).click();
  await field(page, 'Server address').fill(server.url);
  await field(page, 'Issuer').fill(provider.url);
  await field(page, 'Client ID').fill(CLIENT_ID);
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Connect').click()]);
  await button(popup, 'Allow').click();
  await button(page, 'Sync it').click();
  await toLibrary(page);
  await expectBadge(page, 'Slack Water', 'Synced');

  for (const round of [1, 2]) {
    const token = lastToken;
    await expect.poll(() => provider.accepts(token)).toBe(false);
    server.files.clear();
    await syncNow(page);
    expect(server.files.size).toBe(2);
    expect(provider.grants.filter((grant) => grant === 'refresh_token').length).toBeGreaterThanOrEqual(round);
  }
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(lastToken.replace('Bearer ', ''));

  await provider.revoke();
  await button(page, 'Sync now').click();
  await expectBadge(page, 'Slack Water', 'Sign in again');
});
