import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../test/renderApp';

const GERMAN_LOCALE = { languageTags: ['en-DE'], regionCode: 'DE', decimalSeparator: ',' };

const getAreaM2 = (app) => app.stores.profile.getState().profile.areaValue;
const openEditor = (options) =>
  renderApp({ route: ['ProfileField', { field: 'area' }], ...options });
const enterArea = (app, text) => app.user.paste(screen.getByLabelText('Lawn size'), text);

it('reads "9,000" sq ft as nine thousand', async () => {
  const app = await openEditor({ data: { profile: { unitSystem: 'imperial' } } });

  await enterArea(app, '9,000');
  await press(app, 'Done');

  expect(getAreaM2(app)).toBeCloseTo(836.13);
});

it("reads the region's grouping and decimal marks", async () => {
  const app = await openEditor({ locale: GERMAN_LOCALE });

  await enterArea(app, ' 1.200,5 ');
  await press(app, 'Done');

  expect(getAreaM2(app)).toBe(1200.5);
});

it.each([
  ['big', "That isn't a number. Use digits only."],
  ['0', 'Enter a number from 1 to 100,000.'],
  ['2000000', 'Enter a number from 1 to 100,000.'],
])('explains why "%s" is refused', async (text, expectedMessage) => {
  const app = await openEditor();

  await enterArea(app, text);
  await press(app, 'Done');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getAreaM2(app)).toBe(240);
});

it('stores a rough size', async () => {
  const app = await openEditor();

  await press(app, /About a tennis court/, 'radio');
  await press(app, 'Done');

  expect(getAreaM2(app)).toBe(250);
});

it('keeps the exact area when the rounded text is left unchanged', async () => {
  const app = await openEditor({ data: { profile: { areaValue: 92.90304 } } });

  await press(app, 'Done');

  expect(getAreaM2(app)).toBe(92.90304);
});

it('closes without a question after saving', async () => {
  const app = await openEditor();

  await enterArea(app, '300');
  await press(app, 'Done');

  expect(app.navigation.getCurrentRoute().name).toBe('Home');
});

it('keeps typed text when the user declines to discard it', async () => {
  const app = await openEditor();
  await enterArea(app, '300');

  await press(app, 'Back');
  await press(app, 'Cancel');

  expect(screen.getByLabelText('Lawn size')).toHaveDisplayValue('300');
});

it('stores nothing when the user discards typed text', async () => {
  const app = await openEditor();
  await enterArea(app, '300');

  await press(app, 'Back');
  await press(app, 'Discard');

  expect(app.navigation.getCurrentRoute().name).toBe('Home');
  expect(getAreaM2(app)).toBe(240);
});
