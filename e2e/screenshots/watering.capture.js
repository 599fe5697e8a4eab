import { buildWaterLog } from '../../test/buildWaterLog';
import { buildWeatherResponse, TEST_DAY_FIELDS } from '../../test/buildWeather';
import { COLUMBUS, TEST_NOW } from '../../test/factories';
import { press, test } from '../support/app';
import { captureScreen, openApp, scrollDown, translate } from './capture';

const WEATHER = buildWeatherResponse({
  ...TEST_DAY_FIELDS,
  everyDay: { et0Mm: 7 },
  byOffset: { [-2]: { rainMm: 3 }, [-1]: { rainMm: 2 }, 5: { rainMm: 24 } },
});
const WATER_LOGS = [
  buildWaterLog('light', '2027-04-14T07:10'),
  buildWaterLog('medium', '2027-04-12T06:45'),
  buildWaterLog('deep', '2027-04-06T06:30'),
  buildWaterLog('medium', '2027-03-30T07:00'),
];

async function openWatering(page, data) {
  await page.clock.install({ time: TEST_NOW });
  await page.route('**/weather?*', (route) => route.fulfill({ json: WEATHER }));
  await openApp(page, data);
  await press(page, translate('tabs.watering'), 'tab');
}

test('a week with advice', async ({ page }) => {
  const profile = { ...COLUMBUS, sprinklerRateMmPerHour: 20 };
  await openWatering(page, { profile, waterLogs: WATER_LOGS });
  await captureScreen(page, 'watering');
  await page.getByRole('button', { expanded: false }).first().click();
  await scrollDown(page, 1200);
  await captureScreen(page, 'watering-log');
});

test('over the target, in inches', async ({ page }) => {
  const profile = { ...COLUMBUS, unitSystem: 'imperial' };
  await openWatering(page, { profile, waterLogs: WATER_LOGS });
  await page.getByText(translate('watering.levels.deep'), { exact: true }).click();
  await captureScreen(page, 'watering-overage');
});

test('empty week and sheets', async ({ page }) => {
  await openWatering(page);
  await captureScreen(page, 'watering-empty');
  await press(page, translate('watering.target.title'));
  await captureScreen(page, 'watering-target');
  await press(page, translate('common.close'));
  await page.getByText(translate('watering.sprinkler.title')).click();
  await press(page, translate('common.save'));
  await captureScreen(page, 'watering-sprinkler');
});
