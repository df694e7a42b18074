import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, previewPort, server }) => {
  await page.goto(
    `http://localhost:${previewPort}/preview?apiUrl=${server.apiUrl}`
  );
});

test('the panel signs the phone in as a seeded user', async ({ page }) => {
  await page.getByRole('button', { name: 'Leila Haddad' }).click();

  await expect(page.frameLocator('iframe').getByTestId('map')).toBeVisible();
});
