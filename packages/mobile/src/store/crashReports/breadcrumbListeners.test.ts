import { startApp } from '../../../dev/testing/startApp';

test('leaves a breadcrumb when the app goes to the background', async () => {
  const app = await startApp();

  await app.setForeground(false);

  expect(app.device.crashReporter.breadcrumbs).toContain('Foreground: false');
});
