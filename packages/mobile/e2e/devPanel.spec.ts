import { expect, test } from './support/fixtures';
import { createOuting } from './support/outings';

test.beforeEach(async ({ page, previewPort, server }) => {
  await page.goto(
    `http://localhost:${previewPort}/preview?apiUrl=${server.apiUrl}&hideBaseMap`
  );
  await page.getByRole('button', { name: 'Leila Haddad' }).click();
  await expect(page.frameLocator('iframe').getByTestId('map')).toBeVisible();
});

test('the panel takes the phone offline', async ({ page }) => {
  await page.getByLabel('Online').uncheck();

  await expect(
    page.frameLocator('iframe').getByText('You’re offline')
  ).toBeVisible();
});

test('the panel moves the phone to the destination of its trip', async ({
  page,
  server,
}) => {
  const [{ id: userId }] = await server.listSeededUsers();
  await createOuting(server, await server.signInAs(userId), [], {
    title: 'Coffee',
    destLat: 36.0005,
    destLng: 10.0005,
  });
  const app = page.frameLocator('iframe');
  await app.getByText('Coffee').click();
  await app.getByRole('button', { name: 'Start my trip' }).click();
  await app.getByRole('button', { name: 'Start sharing' }).click();
  await expect(app.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: '120 km/h' }).click();

  await expect(page.getByText('36.00050, 10.00050')).toBeVisible();
});
