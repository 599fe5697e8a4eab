import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp } from '../../test/renderApp';

const ROUTE = ['Calculator', { target: { nutrient: 'n', gramsPerM2: 4 } }];
const STORED_BAG = { n: 20, p: 0, k: 0, massGrams: 10000, isSlowRelease: true };

function fillFields(textsByLabel) {
  Object.entries(textsByLabel).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

function renderWithBag(bag, { profile, route = ROUTE } = {}) {
  return renderApp({ route, data: { profile, fertilizerBag: { bag: { ...STORED_BAG, ...bag } } } });
}

it('asks for the numbers of the bag at first', async () => {
  await renderApp({ route: ROUTE });

  expect(screen.getByText(/Enter your bag's numbers/)).toBeOnTheScreen();
});

it('shows the amount and the number of bags as the user types', async () => {
  const app = await renderApp({ route: ROUTE });

  fillFields({ 'N %': '20', 'Bag size in kg': ' 2,5 ' });
  await press(app, /Slow-release/, 'switch');

  expect(screen.getByText('4.8 kg')).toBeOnTheScreen();
  expect(screen.getByText('Buy 2 bags')).toBeOnTheScreen();
});

it('says when the dose is lowered', async () => {
  await renderWithBag({ isSlowRelease: false });

  expect(screen.getByText(/safe single dose of nitrogen/)).toBeOnTheScreen();
});

it('remembers the last bag after a restart', async () => {
  const { services } = await renderApp({ route: ROUTE });
  fillFields({ 'N %': '18', 'Bag size in kg': '7.5' });
  screen.unmount();

  await renderApp({ route: ROUTE, services });

  expect(screen.getByLabelText('N %')).toHaveDisplayValue('18');
  expect(screen.getByLabelText('Bag size in kg')).toHaveDisplayValue('7.5');
});

it('shows pounds in imperial units', async () => {
  await renderWithBag({}, { profile: { unitSystem: 'imperial' } });

  expect(screen.getByLabelText('Bag size in lb')).toHaveDisplayValue('22.05');
  expect(screen.getByText('11 lb')).toBeOnTheScreen();
});

it('uses a light dose when opened without an amount', async () => {
  await renderWithBag({}, { route: ['Calculator'] });

  expect(screen.getByText('3 kg')).toBeOnTheScreen();
});

it('explains that the bag lacks the nutrient that is needed', async () => {
  await renderWithBag(
    {},
    { route: ['Calculator', { target: { nutrient: 'k', gramsPerM2: 4.9 } }] },
  );

  expect(screen.getByText(/This bag has no potash/)).toBeOnTheScreen();
});

it.each([
  [{ 'N %': 'twenty' }, /isn't a number/],
  [{ 'K %': '90' }, /more than 100%/],
  [{ 'Bag size in kg': '0' }, /from 0.1 to 2,500/],
])('shows an error and keeps the stored bag for %j', async (texts, expectedMessage) => {
  const app = await renderWithBag();

  fillFields(texts);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText(/^Buy/)).toBeNull();
  expect(app.stores.fertilizerBag.getState().bag).toEqual(STORED_BAG);
});
