import { buildTask } from '../test/buildTask';
import { buildWaterLog } from '../test/buildWaterLog';
import { expect, openApp, press, test } from './support/app';

test("last year's completion does not count after New Year", async ({ page }) => {
  const task = buildTask({
    month: 5,
    completedAt: '2027-05-10T12:00:00.000Z',
    completedYear: 2027,
  });
  await page.clock.install({ time: new Date(2027, 11, 31, 23, 50) });
  await openApp(page, { tasks: { tasks: [task] } });
  await press(page, 'Schedule', 'tab');
  await press(page, 'May', 'tab');
  await expect(page.getByText('Tasks done: 1 of 1')).toBeVisible();

  await page.clock.fastForward('15:00');

  await expect(page.getByText('Tasks done: 0 of 1')).toBeVisible();
});

test('a dated task keeps its date when the time zone changes', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const setTimeZone = (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
  await setTimeZone('America/Los_Angeles');
  await page.clock.install({ time: new Date('2027-04-30T20:00:00Z') });
  await openApp(page, { tasks: { tasks: [buildTask({ dueDate: '2027-05-01' })] } });
  await expect(page.getByText('Tomorrow', { exact: true })).toBeVisible();

  await setTimeZone('Pacific/Auckland');
  await page.clock.fastForward('02:00');

  await expect(page.getByText('Today', { exact: true })).toBeVisible();
});

test('a watering counts again when a wrong clock is set back', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 6, 15, 12) });
  await openApp(page, { waterLogs: [buildWaterLog('deep', new Date(2027, 5, 15, 7))] });
  await expect(page.getByText('0 of 25 mm this week')).toBeVisible();

  await page.clock.setSystemTime(new Date(2027, 5, 15, 12));
  await page.clock.fastForward('02:00');

  await expect(page.getByText('25 of 25 mm this week')).toBeVisible();
});
