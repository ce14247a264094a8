import { expect } from '@playwright/test';

import { test } from '../../dev/browserTests/previewTest';

test('onboarding asks for access and opens the dialer', async ({ app, page }) => {
  await app.open({ scenario: 'first-launch' });

  await app.pressButton('Continue');

  await expect(page.getByRole('tab', { name: 'Dialer', selected: true })).toBeVisible();
});

test('the denied panel clears when the user returns with access', async ({ app, page }) => {
  await app.open({ scenario: 'denied' });

  await app.pressButton('Open Settings');

  await expect(page.getByRole('tab', { name: 'Dialer' })).toBeVisible();
});

test('a database that fails to open can be retried', async ({ app, page }) => {
  await app.open({ scenario: 'database-error' });

  await app.pressButton('Try again');

  await expect(page.getByRole('tab', { name: 'Dialer' })).toBeVisible();
});
