import { dragBy, listStoredPhotoSizes, scanPhoto } from './scanFlow';
import { expect, openApp, press, test } from './support/app';

async function saveScans(page, scannerNames) {
  await openApp(page);
  await press(page, 'Scan');
  for (const scannerName of scannerNames) {
    await scanPhoto(page, scannerName, { width: 800, height: 600 });
    await press(page, 'Save');
    await press(page, 'Back');
  }
}

const getWeedRow = (page) => page.getByRole('button', { name: /Dandelion Weed · Today/ });

test('acceptance 5: History lists a saved scan with its photo until it is deleted', async ({
  page,
}) => {
  await saveScans(page, ['Weed']);
  await press(page, 'History');
  await expect(getWeedRow(page).locator('img')).toHaveJSProperty('naturalWidth', 800);

  await dragBy(page, getWeedRow(page), { x: -120, y: 0 });
  await page.getByText('Delete', { exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'No scans yet' })).toBeVisible();
  await expect.poll(() => listStoredPhotoSizes(page)).toEqual([]);
});

test('a saved scan is in History after a restart', async ({ page }) => {
  await saveScans(page, ['Weed']);

  await page.reload();
  await press(page, 'History');

  await expect(getWeedRow(page).locator('img')).toHaveJSProperty('naturalWidth', 800);
  await getWeedRow(page).click();
  await expect(page.getByText('Taraxacum officinale')).toBeVisible();
});

test('dragging moves the divider between two photos', async ({ page }) => {
  await saveScans(page, ['Lawn health', 'Grass']);
  await press(page, 'History');
  await press(page, 'Before and after');
  const slider = page.getByRole('slider', { name: 'Before and after' });

  await dragBy(page, slider, { x: (await slider.boundingBox()).width / 4, y: 0 });

  await expect(slider).toHaveAttribute('aria-valuenow', '75');
});
