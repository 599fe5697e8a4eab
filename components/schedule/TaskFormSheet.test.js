import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press } from '../../test/renderApp';
import { renderSchedule } from '../../test/renderSchedule';

function findTask(app, fields) {
  return app.stores.tasks
    .getState()
    .tasks.find((task) => Object.entries(fields).every(([key, value]) => task[key] === value));
}
async function startTask(app, title) {
  await press(app, 'Add task');
  await app.user.paste(screen.getByLabelText('Title'), title);
}

describe('the task form', () => {
  it('adds a task and shows its month', async () => {
    const app = await renderSchedule();
    await startTask(app, ' Edge paths ');
    await press(app, 'May', 'radio');

    await press(app, 'Save');

    expect(screen.getByRole('tab', { name: 'May' })).toBeSelected();
    expect(screen.getByRole('checkbox', { name: 'Edge paths' })).toBeOnTheScreen();
  });

  it('stores a picked date as a calendar date', async () => {
    const app = await renderSchedule();
    await startTask(app, 'Edge paths');
    await press(app, /^Choose a date/);
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 5, 1, 23, 30));

    await press(app, 'Save');

    expect(findTask(app, { title: 'Edge paths' })).toMatchObject({
      dueDate: '2027-06-01',
      month: 6,
    });
  });

  it.each([
    ['  ', 'Give the task a title.'],
    ['a'.repeat(201), 'Use at most 200 characters.'],
  ])('refuses an invalid title (%#)', async (title, message) => {
    const app = await renderSchedule();
    await startTask(app, title);

    await press(app, 'Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('warns of a conflict before the task is saved', async () => {
    const app = await renderSchedule({ month: 1 });
    await startTask(app, 'Winter feed');

    await press(app, 'Fertilizing', 'radio');

    expect(screen.getByText(/Your grass is dormant in January/)).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    const app = await renderSchedule();
    await startTask(app, 'Edge paths');

    await press(app, 'Close');

    // The dialog is a native window of its own, which the test renderer takes for hidden by the sheet.
    expect(
      screen.getByText('Discard your changes?', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('makes an edited standard task custom', async () => {
    const app = await renderSchedule();
    await press(app, /^Check the sprinklers/);
    await press(app, 'Edit task');
    await press(app, 'May', 'radio');

    await press(app, 'Save');

    expect(findTask(app, { id: 'checkSprinklers' })).toMatchObject({
      source: 'custom',
      title: 'Check the sprinklers',
      month: 5,
    });
  });

  it('leaves a standard task standard when nothing was edited', async () => {
    const app = await renderSchedule();
    await press(app, /^Check the sprinklers/);
    await press(app, 'Edit task');

    await press(app, 'Save');

    expect(findTask(app, { id: 'checkSprinklers' }).source).toBe('standard');
  });

  it("keeps the date picker's callback while the clock ticks", async () => {
    const app = await renderSchedule();
    await startTask(app, 'Edge paths');
    await press(app, /^Choose a date/);
    const { onValueChange } = screen.getByTestId('date-picker').props;

    await advanceTime(60_000);

    expect(screen.getByTestId('date-picker').props.onValueChange).toBe(onValueChange);
  });
});
