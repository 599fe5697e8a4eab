import { EMPTY_SOIL_RESULT } from '../../domain/soil/soilForm';
import { buildScan } from '../../test/buildScan';
import { press, test } from '../support/app';
import { captureScreen, openApp, scrollDown, translate } from './capture';

const EMPTY_DETAILS = EMPTY_SOIL_RESULT.nutrientDetails.p;

// An unsaved result is opened at launch.
function openSoilResult(page, result, profile) {
  const scan = buildScan('soil', { saved: false, imageFileName: null, result });
  return openApp(page, { profile, scans: [scan] });
}

function editValue(page, field) {
  const name = translate(`soil.fields.${field}`);
  return page.locator(`[role=button][aria-label*="${name}"]`).last().click();
}

test('typed values', async ({ page }) => {
  await openApp(page);
  await press(page, translate('tabs.scan'));
  await page.getByText(translate('scan.typeSoilValues')).click();
  await captureScreen(page, 'soil-entry');
  await page.getByRole('textbox').fill('56');
  await page.getByText(translate('soil.form.number'), { exact: true }).first().click();
  await press(page, translate('soil.entry.submit'));
  await captureScreen(page, 'soil-entry-invalid');
});

test('amendments', async ({ page }) => {
  await openSoilResult(page);
  await captureScreen(page, 'soil-result');
  await scrollDown(page, 900);
  await captureScreen(page, 'soil-amendments');
  await editValue(page, 'ph');
  await captureScreen(page, 'soil-edit-ph');
  await press(page, translate('common.done'));
  await press(page, translate('treatments.add'));
  await captureScreen(page, 'soil-add-to-schedule');
});

test('laboratory report', async ({ page }) => {
  const result = {
    ph: 7.4,
    phMethod: 'cacl2',
    n: null,
    p: '18',
    k: '120',
    nutrientDetails: {
      n: EMPTY_DETAILS,
      p: { ...EMPTY_DETAILS, unit: 'ppm' },
      k: { ...EMPTY_DETAILS, unit: 'lbPerAcre' },
    },
    amendments: [{ productId: 'potassium', product: '0-0-50', rate: '2 lb/1,000 ft²', timing: '' }],
  };
  await openSoilResult(page, result, { unitSystem: 'imperial', soilType: 'unknown' });
  await captureScreen(page, 'soil-report');
  await scrollDown(page, 900);
  await captureScreen(page, 'soil-report-amendments');
  await editValue(page, 'p');
  await captureScreen(page, 'soil-edit-nutrient');
});

test('calculator', async ({ page }) => {
  await openSoilResult(page);
  await press(page, translate('soil.amendments.calculate'));
  await captureScreen(page, 'calculator-empty');
  const fields = page.getByRole('textbox');
  for (const [index, text] of ['10', '24', '8', '2'].entries()) {
    await fields.nth(index).fill(text);
  }
  await captureScreen(page, 'calculator');
  await scrollDown(page);
  await captureScreen(page, 'calculator-details');
  await fields.first().fill('120');
  await captureScreen(page, 'calculator-invalid');
});

test('tasks from a weed', async ({ page }) => {
  await openApp(page, { scans: [buildScan('weed', { saved: false })] });
  await press(page, translate('treatments.add'));
  await captureScreen(page, 'weed-add-to-schedule');
});
