import { expect, test } from '../support/app';
import { captureScreen, openApp, translate } from './capture';

test('unreadable data', async ({ page }) => {
  await openApp(page, { tasks: { tasks: 'not a list' } });
  await expect(page.getByText(translate('storage.parts.tasks')).first()).toBeVisible();
  await captureScreen(page, 'storage-unreadable');
});
