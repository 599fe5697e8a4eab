import { act, screen } from '@testing-library/react-native';

import { buildTask } from '../../test/buildTask';
import { buildWeatherCache, FORECAST_NOW } from '../../test/buildWeather';
import { COLUMBUS } from '../../test/factories';
import { press } from '../../test/renderApp';
import { renderSchedule } from '../../test/renderSchedule';

function updateProfile(app, changes) {
  return act(async () => app.stores.profile.getState().updateProfile(changes));
}

async function regeneratePlan(app) {
  await press(app, 'Regenerate plan');
  await app.user.press(screen.getAllByRole('button', { name: 'Regenerate plan' }).at(-1));
}

describe('the month', () => {
  it('opens on this month', async () => {
    await renderSchedule();

    expect(screen.getByRole('tab', { name: 'April' })).toBeSelected();
  });

  it('shows the tasks and growth of the chosen month', async () => {
    const app = await renderSchedule();

    await press(app, 'July', 'tab');

    expect(screen.getByText('Heat stresses the grass')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Mow at 89–102 mm' })).toBeOnTheScreen();
  });

  it('shows the window and the amount for this lawn', async () => {
    await renderSchedule({ month: 9 });

    expect(screen.getByText(/^5 Sep.* 25 Sep.* · 1.2 kg nitrogen$/)).toBeOnTheScreen();
  });

  it('follows the units without regeneration', async () => {
    const app = await renderSchedule();

    await updateProfile(app, { unitSystem: 'imperial' });

    expect(screen.getByRole('checkbox', { name: 'Mow at 3–4 in' })).toBeOnTheScreen();
  });

  it('has nothing overdue from before the plan was made', async () => {
    await renderSchedule({ month: 3 });

    expect(screen.queryByText('Overdue')).toBeNull();
  });

  it.each([
    ['personalized', 'Personalized'],
    ['scan', 'From a scan'],
  ])('tags a %s task', async (source, tag) => {
    await renderSchedule({ tasks: [buildTask({ source, dueDate: '2027-04-20' })] });

    expect(screen.getByText(tag)).toBeOnTheScreen();
  });

  it('flags a task that conflicts with the season', async () => {
    const task = buildTask({ month: 1, category: 'fertilizing', treatment: 'nitrogen' });
    await renderSchedule({ month: 1, tasks: [task] });

    expect(screen.getByText('Needs a check')).toBeOnTheScreen();
  });

  it("shows a task's best day from the forecast", async () => {
    const mowing = buildTask({ category: 'mowing', month: 6 });
    const cache = buildWeatherCache({ byOffset: { 0: { rainMm: 12 } } });
    const data = { profile: COLUMBUS, tasks: { tasks: [mowing] }, weather: { cache } };

    await renderSchedule({ now: FORECAST_NOW, isOnline: false, data });

    expect(screen.getByText(/^Best day/)).toBeOnTheScreen();
  });

  it('offers a next step when it is empty', async () => {
    await renderSchedule({ month: 2, tasks: [buildTask()] });

    expect(screen.getByText('Add a task of your own, or regenerate the plan.')).toBeOnTheScreen();
  });

  it('leads from the unknown-grass banner to the scanner', async () => {
    const app = await renderSchedule({ profile: { grassType: null } });

    await press(app, 'Scan my grass');

    expect(app.navigation.getCurrentRoute().name).toBe('ScanPicker');
  });
});

describe('completion', () => {
  it('checks the task with a haptic', async () => {
    const app = await renderSchedule();

    await press(app, 'Check the sprinklers', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Check the sprinklers' })).toBeChecked();
    expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('can be undone', async () => {
    const app = await renderSchedule();
    await press(app, 'Check the sprinklers', 'checkbox');

    await press(app, 'Undo');

    expect(screen.getByRole('checkbox', { name: 'Check the sprinklers' })).not.toBeChecked();
  });
});

describe('the task sheet', () => {
  it('gives the steps for the soil and the reason', async () => {
    const app = await renderSchedule({ month: 6, profile: { soilType: 'sand' } });

    await press(app, /^Water 25 mm a week/);

    expect(screen.getByText(/Sand drains fast/)).toBeOnTheScreen();
    expect(screen.getByText('Deep, occasional watering grows deep roots.')).toBeOnTheScreen();
  });

  it("warns of the herbicides that injure the user's grass", async () => {
    const app = await renderSchedule({ profile: { grassType: 'stAugustine' }, month: 5 });

    await press(app, /^Spot-treat weeds/);

    expect(screen.getByText(/can injure your grass.*2,4-D/)).toBeOnTheScreen();
  });

  it('warns when a custom task names a herbicide', async () => {
    const app = await renderSchedule({ month: 5, tasks: [buildTask({ title: 'Use dicamba' })] });

    await press(app, /^Use dicamba/);

    expect(screen.getByText(/Keep children and pets/)).toBeOnTheScreen();
  });

  it("opens the calculator with a feed's dose", async () => {
    const app = await renderSchedule({ month: 9 });
    await press(app, /^Autumn feed/);

    await press(app, 'Work out the fertilizer');

    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: 'Calculator',
      params: { target: { nutrient: 'n', gramsPerM2: 4.9 } },
    });
  });

  it('deletes a personalized task', async () => {
    const task = buildTask({ source: 'personalized', dueDate: '2027-04-20' });
    const app = await renderSchedule({ tasks: [task] });
    await press(app, /^Edge paths/);

    await press(app, 'Delete');

    expect(screen.queryByText('Edge paths')).toBeNull();
  });

  it('restores a deleted task on Undo', async () => {
    const task = buildTask({ month: 4 });
    const app = await renderSchedule({ tasks: [task] });
    await press(app, /^Edge paths/);
    await press(app, 'Delete');

    await press(app, 'Undo');

    expect(app.stores.tasks.getState().tasks).toEqual([task]);
  });
});

describe('regeneration', () => {
  it('keeps a custom task', async () => {
    const app = await renderSchedule({ month: 5, tasks: [buildTask()] });

    await regeneratePlan(app);

    expect(screen.getByRole('checkbox', { name: 'Edge paths' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Water 25 mm a week' })).toBeOnTheScreen();
  });

  it('is offered when the grass changes', async () => {
    const app = await renderSchedule();

    await updateProfile(app, { grassType: 'bermuda' });

    expect(screen.getByText(/the plan is out of date/)).toBeOnTheScreen();
  });

  it('is not needed for sprays to disappear once weedkillers are avoided', async () => {
    const app = await renderSchedule();

    await updateProfile(app, { avoidHerbicides: true });

    expect(screen.queryByText('Spot-treat weeds')).toBeNull();
  });

  it('replaces sprays with hand weeding once weedkillers are avoided', async () => {
    const app = await renderSchedule();
    await updateProfile(app, { avoidHerbicides: true });

    await app.user.press(screen.getByText('Regenerate plan'));

    expect(screen.getByRole('checkbox', { name: 'Dig out weeds by hand' })).toBeOnTheScreen();
    expect(screen.queryByText('Spot-treat weeds')).toBeNull();
    expect(screen.queryByText(/the plan is out of date/)).toBeNull();
  });
});
