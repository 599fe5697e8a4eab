import { subHours } from 'date-fns/subHours';

import { buildWaterLog } from '../../test/buildWaterLog';
import { buildWeatherCache, buildWeatherResponse, TEST_DAY_FIELDS } from '../../test/buildWeather';
import { COLUMBUS, TEST_NOW } from '../../test/factories';
import { expect, setScenarios, test } from '../support/app';
import { captureScreen, openApp, scrollDown, translate } from './capture';

const SPRING_WEEK = {
  ...TEST_DAY_FIELDS,
  everyDay: { minC: 6, maxC: 17, et0Mm: 3, soilTemperatureC: 11, summary: 'partlyCloudy' },
  byOffset: {
    1: { minC: 3, maxC: 13, summary: 'clear' },
    2: { minC: -2, maxC: 11, summary: 'clear' },
    3: { maxC: 15, summary: 'overcast' },
    4: { maxC: 14, rainMm: 4, summary: 'drizzle' },
    5: { maxC: 12, rainMm: 9, summary: 'rain' },
  },
};

async function openHome(page, data) {
  await page.clock.install({ time: TEST_NOW });
  await openApp(page, data);
  await expect(page.getByText(translate('home.scan'))).toBeVisible();
}

test('spring week', async ({ page }) => {
  await page.route('**/weather?*', (route) =>
    route.fulfill({ json: buildWeatherResponse(SPRING_WEEK) }),
  );
  const waterLogs = [
    buildWaterLog('light', '2027-04-14T07:10'),
    buildWaterLog('medium', '2027-04-12T06:45'),
  ];
  await openHome(page, { profile: COLUMBUS, waterLogs });
  await captureScreen(page, 'home');
  await scrollDown(page, 1200);
  await captureScreen(page, 'home-scrolled');
});

test('no location', async ({ page }) => {
  await openHome(page);
  await captureScreen(page, 'home-no-location');
});

test('loading', async ({ page }) => {
  await page.route('**/weather?*', () => {});
  await openHome(page, { profile: COLUMBUS });
  await captureScreen(page, 'home-loading');
});

test('failed', async ({ page }) => {
  await setScenarios(page, { weather: 'unavailable' });
  await openHome(page, { profile: COLUMBUS });
  await expect(page.getByText(translate('weather.missing.failed'))).toBeVisible();
  await captureScreen(page, 'home-failed');
});

test('stale', async ({ page }) => {
  await setScenarios(page, { weather: 'unavailable' });
  const cache = buildWeatherCache({ ...SPRING_WEEK, fetchedAt: subHours(TEST_NOW, 14) });
  await openHome(page, { profile: COLUMBUS, weather: { cache } });
  await expect(page.getByText(translate('weather.stale'))).toBeVisible();
  await captureScreen(page, 'home-stale');
});

test('official alert', async ({ page }) => {
  await setScenarios(page, { weather: 'alert' });
  await openApp(page, { profile: COLUMBUS });
  await page.getByText(translate('weather.readAlert')).click();
  await captureScreen(page, 'home-alert');
  await scrollDown(page, 300);
  await captureScreen(page, 'home-advice');
});
