import { screen } from '@testing-library/react-native';

import { buildRuleTask } from '../../test/buildRuleTask';
import { buildTask } from '../../test/buildTask';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { renderWithWeather } from '../../test/renderWithWeather';

const TASKS = [
  buildTask({ title: 'December', month: 12 }),
  buildTask({ title: 'January', month: 1 }),
  buildTask({ title: 'February', month: 2 }),
  buildTask({ title: 'March', month: 3 }),
];

function renderHome(tasks = TASKS) {
  return renderApp({ now: new Date(2027, 11, 20, 10), data: { tasks: { tasks } } });
}

function listTitles() {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('UpNextSection', () => {
  it('lists the next 3 tasks across the new year', async () => {
    await renderHome();

    expect(listTitles()).toEqual(['December', 'January', 'February']);
  });

  it('does not list resting while the forecast shows growth', async () => {
    const tasks = ['restLawn', 'waterIfDry'].map((ruleId) => buildRuleTask(ruleId, { month: 4 }));

    await renderWithWeather({ data: { tasks: { tasks } } });

    expect(listTitles()).toEqual(['Water in dry spells']);
  });

  it('opens the calculator with the dose of a potash task', async () => {
    const amendment = { productId: 'potassium', gramsPerM2: 4.9 };
    const app = await renderHome([buildTask({ title: 'Potash', month: 12, amendment })]);
    await press(app, /^Potash/);

    await press(app, 'Work out the fertilizer');

    expect(app.navigation.getCurrentRoute().params).toEqual({
      target: { nutrient: 'k', gramsPerM2: 4.9 },
    });
  });

  it('keeps a completed task in its row at first', async () => {
    const app = await renderHome();

    await press(app, 'December', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'December' })).toBeChecked();
  });

  it("completes next year's occurrence and moves on", async () => {
    const app = await renderHome();

    await press(app, 'January', 'checkbox');
    await advanceTime(1000);

    expect(listTitles()).toEqual(['December', 'February', 'March']);
  });

  it('says when nothing is due', async () => {
    const completion = { completedAt: '2027-05-01T12:00:00.000Z', completedYear: 2027 };
    await renderHome([buildTask({ dueDate: '2027-05-01', ...completion })]);

    expect(screen.getByText('Nothing is due')).toBeOnTheScreen();
  });

  it('opens the schedule on this month', async () => {
    const app = await renderHome();

    await press(app, 'See all');

    expect(screen.getByRole('tab', { name: 'December' })).toBeSelected();
  });
});
