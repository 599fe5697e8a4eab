import { expect, openApp, press, test } from './support/app';

async function typeSoilValues(page, ph) {
  await openApp(page);
  await press(page, 'Scan');
  await press(page, /^Type in soil values/);
  await page.getByLabel('pH reading').fill(ph);
  await page.getByRole('radiogroup', { name: 'Potassium' }).getByText('Low').click();
  await press(page, 'See what to apply');
}

test('correcting a typed pH changes the lime at once', async ({ page }) => {
  await typeSoilValues(page, '5,6');
  await expect(page.getByText('2 × 39 kg')).toBeVisible();

  await press(page, /^Edit pH/);
  await page.getByRole('textbox', { name: 'pH' }).fill('5.9');
  await press(page, 'Done');

  await expect(page.getByText('50 kg', { exact: true })).toBeVisible();
});

test('amendments are added to the schedule', async ({ page }) => {
  await typeSoilValues(page, '5.6');

  await press(page, 'Add to schedule');
  await press(page, 'Add 4 tasks');

  await expect(page.getByRole('button', { name: 'Update schedule' })).toBeVisible();
});

test('the calculator turns a nutrient dose into an amount of product', async ({ page }) => {
  await typeSoilValues(page, '6.5');

  await press(page, 'How much fertilizer?');
  await page.getByLabel('K %').fill('50');
  await page.getByLabel('Bag size in kg').fill('1');

  await expect(page.getByText('2.4 kg', { exact: true })).toBeVisible();
  await expect(page.getByText('Buy 3 bags')).toBeVisible();
});
