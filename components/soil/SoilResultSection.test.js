import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { EMPTY_SOIL_RESULT } from '../../domain/soil/soilForm';
import { buildScan } from '../../test/buildScan';
import { press, renderApp } from '../../test/renderApp';
import { SoilResultSection } from './SoilResultSection';

const EMPTY_DETAILS = EMPTY_SOIL_RESULT.nutrientDetails;

function EditableSection({ initialScan }) {
  const [scan, setScan] = useState(initialScan);
  return (
    <SoilResultSection scan={scan} onChangeResult={(result) => setScan({ ...scan, result })} />
  );
}

function renderSection(result, profile) {
  const scan = buildScan('soil', { result: { ...EMPTY_SOIL_RESULT, ...result } });
  return renderApp({ data: { profile }, children: <EditableSection initialScan={scan} /> });
}

async function editPh(app, text) {
  await press(app, /^Edit pH/);
  fireEvent.changeText(screen.getByDisplayValue('5.6'), text);
  await press(app, 'Done');
}

it('shows the split dose, rate, timing and total for the lawn', async () => {
  await renderSection({ ph: 5.6 });

  expect(screen.getByText('2 × 39 kg')).toBeOnTheScreen();
  expect(screen.getByText('164 g per m² · from 17 April')).toBeOnTheScreen();
  expect(screen.getByText(/^78 kg in total.*6 months/)).toBeOnTheScreen();
});

it('shows amendments in imperial units', async () => {
  await renderSection({ ph: 5.6 }, { unitSystem: 'imperial' });

  expect(screen.getByText('2 × 87 lb')).toBeOnTheScreen();
  expect(screen.getByText(/^33 lb per 1,000 sq ft/)).toBeOnTheScreen();
});

it('drops the lime when the pH is corrected to 6,5', async () => {
  const app = await renderSection({ ph: 5.6 });

  await editPh(app, '6,5');

  expect(screen.getByText('pH 6.5')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
});

it('refuses a pH outside 3 to 10', async () => {
  const app = await renderSection({ ph: 5.6 });

  await editPh(app, '56');

  expect(screen.getByText('Enter a number from 3 to 10.')).toBeOnTheScreen();
  expect(screen.getByText('pH 5.6', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('gives no advice once the only value is cleared', async () => {
  const app = await renderSection({ ph: 5.6 });

  await editPh(app, '');

  expect(screen.getByText('No advice yet')).toBeOnTheScreen();
});

it('explains why a number without a unit has no rate', async () => {
  await renderSection({ k: '40' });

  expect(screen.getByText(/needs its unit/)).toBeOnTheScreen();
});

it('rates a number once its unit is chosen', async () => {
  const app = await renderSection({ k: '40' });

  await press(app, /^Edit Potassium/);
  await press(app, 'ppm', 'radio');
  await press(app, 'Done');

  expect(screen.getByRole('button', { name: 'Edit Potassium: 40 ppm, Low' })).toBeOnTheScreen();
});

describe('a printed rating', () => {
  const details = { ...EMPTY_DETAILS.k, unit: 'ppm', rating: 'high' };
  const result = { k: '40', nutrientDetails: { ...EMPTY_DETAILS, k: details } };

  it('is kept when the value is not changed', async () => {
    const app = await renderSection(result);

    await press(app, /^Edit Potassium/);
    await press(app, 'Done');

    expect(screen.getByRole('button', { name: /40 ppm, High/ })).toBeOnTheScreen();
  });

  it('is dropped when the number is corrected', async () => {
    const app = await renderSection(result);

    await press(app, /^Edit Potassium/);
    fireEvent.changeText(screen.getByLabelText('Potassium reading'), '100');
    await press(app, 'Done');

    expect(screen.getByRole('button', { name: /100 ppm, Medium/ })).toBeOnTheScreen();
  });
});

it('shows the printed recommendation in place of the calculated one', async () => {
  const amendments = [
    { productId: 'lime', product: 'Dolomite', rate: '200 g/m²', timing: 'Autumn' },
  ];

  await renderSection({ ph: 5.6, amendments });

  expect(screen.getByText('200 g/m² · Autumn')).toBeOnTheScreen();
  expect(screen.queryByText('Garden lime')).toBeNull();
});

it('says that lime for an unknown soil is at the lowest rate', async () => {
  await renderSection({ ph: 5.6 }, { soilType: 'unknown' });

  expect(screen.getByText(/soil type isn't set/)).toBeOnTheScreen();
});

it('opens the calculator with the dose of a nutrient', async () => {
  const app = await renderSection({ k: 'low' });

  await press(app, 'How much fertilizer?');

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'Calculator',
    params: { target: { nutrient: 'k', gramsPerM2: 4.9 } },
  });
});

it('has no edit buttons when read-only', async () => {
  await renderApp({ children: <SoilResultSection scan={buildScan('soil')} /> });

  expect(screen.getByText('pH 5.6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});
