import { toDayKey } from '../../domain/dates';
import { buildScan } from '../../test/buildScan';
import { buildUsage } from '../../test/factories';
import { dragBy } from '../scanFlow';
import { choosePhoto, expect, press, setScenarios, test } from '../support/app';
import { createLawnPhoto } from '../support/photos';
import { captureScreen, openApp, scrollDown, translate } from './capture';

const PHOTO_OPTIONS = { grass: {}, weed: { flowerCount: 2 }, health: { color: 'brown' }, soil: {} };

const getButton = (page, key) =>
  page.getByRole('button', { name: translate(key), exact: true }).last();

async function openPicker(page, data) {
  await openApp(page, data);
  await press(page, translate('tabs.scan'));
}

async function pickPhoto(page, type, photoOptions = PHOTO_OPTIONS[type]) {
  const photo = await createLawnPhoto(page, { width: 1200, height: 900, ...photoOptions });
  await press(page, translate(`scan.types.${type}`));
  await choosePhoto(page, photo, translate('photos.library'));
}

async function scanPhoto(page, type) {
  await pickPhoto(page, type);
  await press(page, translate('scan.analyse'));
  await expect(getButton(page, 'result.askAssistant')).toBeVisible();
}

async function captureResult(page, name) {
  await captureScreen(page, `result-${name}`);
  await scrollDown(page, 2000);
  await captureScreen(page, `result-${name}-end`);
}

test('picker states', async ({ page, context }) => {
  const usage = buildUsage({ dayKey: toDayKey(new Date()), scansUsed: 2 });
  await openPicker(page, { usage: { usage } });
  await press(page, translate('scan.types.grass'));
  await captureScreen(page, 'scan-paywall');
  await press(page, translate('common.close'));
  await context.setOffline(true);
  await captureScreen(page, 'scan-picker-offline');
});

test('crop and progress', async ({ page }) => {
  await setScenarios(page, { model: 'delayed' });
  await openPicker(page);
  await pickPhoto(page, 'soil', { width: 200, height: 150 });
  await captureScreen(page, 'scan-source-too-small');
  await press(page, translate('common.close'));
  await pickPhoto(page, 'weed');
  const corner = page.getByRole('slider', { name: translate('crop.handles.topLeft') });
  await dragBy(page, corner, { x: 60, y: 30 });
  await captureScreen(page, 'scan-crop');
  await press(page, translate('crop.rotate'));
  await press(page, translate('scan.analyse'));
  await captureScreen(page, 'scan-progress');
  await press(page, translate('common.cancel'));
  await dragBy(page, corner, { x: 280, y: 400 });
  await captureScreen(page, 'scan-crop-too-small');
});

for (const model of ['unavailable', 'subjectNotFound']) {
  test(`failure: ${model}`, async ({ page }) => {
    await setScenarios(page, { model });
    await openPicker(page);
    await pickPhoto(page, 'grass');
    await press(page, translate('scan.analyse'));
    await expect(getButton(page, 'common.retry')).toBeVisible();
    await captureScreen(page, `scan-error-${model}`);
  });
}

test('grass result', async ({ page }) => {
  await openPicker(page, { profile: { grassType: null } });
  await scanPhoto(page, 'grass');
  await captureScreen(page, 'result-grass');
  await press(page, translate('result.grass.setGrassType'));
  await scrollDown(page, 2000);
  await captureScreen(page, 'result-grass-end');
  await press(page, translate('common.back'));
  await captureScreen(page, 'result-leave');
});

test('soil result', async ({ page }) => {
  await openPicker(page);
  await scanPhoto(page, 'soil');
  await captureResult(page, 'soil');
  await press(page, translate('result.viewPhoto'));
  await captureScreen(page, 'result-photo');
});

test('uncertain result without weedkillers', async ({ page }) => {
  await setScenarios(page, { model: 'uncertain' });
  await openPicker(page, { profile: { avoidHerbicides: true } });
  await scanPhoto(page, 'weed');
  await captureScreen(page, 'result-uncertain');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'result-alternative');
});

test('healthy result', async ({ page }) => {
  await setScenarios(page, { model: 'healthy' });
  await openPicker(page);
  await scanPhoto(page, 'health');
  await captureScreen(page, 'result-healthy');
});

test('saved results and history', async ({ page }) => {
  const scans = [
    buildScan('soil', { imageFileName: null, createdAt: '2026-09-20T09:00:00.000Z' }),
    buildScan('grass', { confidence: 0.4, createdAt: '2026-06-02T09:00:00.000Z' }),
  ];
  await openPicker(page, { scans });
  for (const type of ['health', 'weed']) {
    await scanPhoto(page, type);
    await captureResult(page, type);
    await press(page, translate('common.save'));
    await press(page, translate('common.back'));
  }
  await expect(page.getByText(translate('result.savedToHistory'))).toBeHidden();
  await captureScreen(page, 'scan-picker');
  await press(page, translate('history.title'));
  const row = page.getByRole('button', { name: translate('species.weeds.dandelion') }).last();
  await dragBy(page, row, {
    x: (await page.evaluate(() => document.dir)) === 'rtl' ? 110 : -110,
    y: 0,
  });
  await captureScreen(page, 'history');
  await press(page, translate('compare.title'));
  await captureScreen(page, 'history-compare');
  await press(page, translate('common.back'));
  await page
    .getByRole('button', { name: translate('scan.types.soil') })
    .last()
    .click();
  await captureScreen(page, 'result-typed');
});

test('empty history', async ({ page }) => {
  await openPicker(page, { scans: [buildScan('weed')] });
  await press(page, translate('history.title'));
  await press(page, translate('compare.title'));
  await captureScreen(page, 'history-compare-empty');
  await press(page, translate('common.back'));
  await page.getByText(translate('species.weeds.dandelion')).last().click();
  await press(page, translate('common.delete'));
  await captureScreen(page, 'history-delete');
  await press(page, translate('common.delete'));
  await captureScreen(page, 'history-empty');
});
