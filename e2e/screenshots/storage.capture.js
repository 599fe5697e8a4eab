import { expect, test } from '../support/app';
import { captureScreen, openApp, translate } from './capture';

test('unreadable data', async ({ page }) => {
  await openApp(page, { tasks: { tasks: 'not a list' } });
  await expect(
    page.getByText(translate('storage.unreadable', { parts: translate('storage.parts.tasks') })),
  ).toBeVisible();
  await captureScreen(page, 'storage-unreadable');
});
