import { regenerateTasks } from '../../domain/schedule/plan';
import { buildTask } from '../../test/buildTask';
import { buildWeatherCache } from '../../test/buildWeather';
import { buildProfile, COLUMBUS, TEST_DAY_KEY, TEST_NOW } from '../../test/factories';
import { press, test } from '../support/app';
import { captureScreen, openApp, scrollDown, translate } from './capture';

const LAWN = { ...COLUMBUS, climateZone: 'cold', soilType: 'clay' };
const PLAN_PROFILE = buildProfile(LAWN);
const WEATHER_CACHE = buildWeatherCache({
  fetchedAt: TEST_NOW,
  todayKey: TEST_DAY_KEY,
  byOffset: { 0: { rainMm: 12 } },
});
const OWN_TASKS = [
  buildTask({
    source: 'personalized',
    title: 'Dig out dandelions by the path',
    category: 'weedControl',
    dueDate: '2027-04-12',
    reason: 'Your photo shows them about to seed.',
  }),
  buildTask({
    source: 'scan',
    title: 'Reseed the bare patch',
    category: 'seeding',
    treatment: 'seeding',
    dueDate: '2027-04-24',
  }),
];

async function openSchedule(page, data) {
  await page.clock.setSystemTime(TEST_NOW);
  await openApp(page, data);
  await press(page, translate('tabs.schedule'), 'tab');
}

function openPlan(page, profileChanges) {
  return openSchedule(page, {
    profile: { ...LAWN, ...profileChanges },
    tasks: { tasks: regenerateTasks(OWN_TASKS, PLAN_PROFILE, TEST_NOW), planProfile: PLAN_PROFILE },
    weather: { cache: WEATHER_CACHE },
  });
}

function openTask(page, ruleId) {
  return page
    .getByText(translate(`taskRules.titles.${ruleId}`))
    .last()
    .click();
}

test('month', async ({ page }) => {
  await openPlan(page);
  await captureScreen(page, 'schedule');
  await press(page, translate('taskRules.titles.springCleanup'), 'checkbox');
  await scrollDown(page, 2000);
  await captureScreen(page, 'schedule-end');
});

test('up next', async ({ page }) => {
  await openPlan(page);
  await press(page, translate('tabs.home'), 'tab');
  await page
    .getByText(translate('schedule.upNext'))
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'schedule-up-next');
});

test('herbicide task', async ({ page }) => {
  await openPlan(page);
  await openTask(page, 'springPreEmergent');
  await captureScreen(page, 'schedule-task-herbicide');
});

test('feed task', async ({ page }) => {
  await openPlan(page);
  await page
    .getByRole('tablist', { name: translate('tasks.form.month') })
    .getByRole('tab')
    .nth(8)
    .click();
  await captureScreen(page, 'schedule-september');
  await openTask(page, 'autumnFeed');
  await captureScreen(page, 'schedule-task-feed');
});

test('form', async ({ page }) => {
  await openPlan(page);
  await press(page, translate('tasks.add'));
  await captureScreen(page, 'schedule-form');
  await press(page, translate('tasks.categories.weedControl'), 'radio');
  await page.getByText(translate('tasks.form.date')).click();
  await press(page, translate('common.save'));
  await captureScreen(page, 'schedule-form-error');
});

test('outdated plan and unknown grass', async ({ page }) => {
  await openPlan(page, { grassType: null, climateZone: 'subtropical' });
  await captureScreen(page, 'schedule-banners');
});

test('empty month', async ({ page }) => {
  await openSchedule(page, { tasks: { tasks: [buildTask({ month: 9 })] } });
  await captureScreen(page, 'schedule-empty');
});
