import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildScan } from '../../test/buildScan';
import { createMemoryPhotoFiles } from '../../test/memoryFiles';
import { advanceTime, press, renderApp } from '../../test/renderApp';

// The swipe needs native gestures; the browser flows cover it.
// Jest resolves the compiled build, whose callbacks Babel cannot make worklets. Metro takes this one.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

function renderHistory(scans) {
  const photoFiles = createMemoryPhotoFiles(scans.map((scan) => scan.imageFileName));
  return renderApp({ data: { scans }, photoFiles, route: ['History'] });
}

const buildGrassScans = (length) =>
  Array.from({ length }, (_, index) => buildScan('grass', { id: `scan-${index}` }));
const queryRows = () => screen.queryAllByRole('button', { name: /·/ });

function requestDeletion() {
  fireEvent(queryRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

it('lists scans newest first, with their finding, type and day', async () => {
  const olderScan = buildScan('soil', { createdAt: new Date(2027, 2, 28).toISOString() });

  await renderHistory([buildScan('health'), olderScan]);

  const [firstRow, secondRow] = queryRows();
  expect(firstRow).toHaveTextContent(/Drought stress.*Lawn health · Today/);
  expect(secondRow).toHaveTextContent(/Soil pH 5.6.*Soil test · 28 March/);
});

it('filters by type', async () => {
  const app = await renderHistory([buildScan('grass'), buildScan('weed')]);

  await press(app, 'Weed', 'radio');

  expect(queryRows()).toHaveLength(1);
  expect(queryRows()[0]).toHaveTextContent(/Dandelion/);
});

it('reads older pages to fill a filter', async () => {
  const app = await renderHistory([...buildGrassScans(160), buildScan('weed')]);

  await press(app, 'Weed', 'radio');

  expect(queryRows()[0]).toHaveTextContent(/Dandelion/);
});

it('reads the next page only at the end of the list', async () => {
  const app = await renderHistory(buildGrassScans(200));
  expect(app.stores.scans.getState().records).toHaveLength(50);

  fireEvent(screen.getByTestId('history-list'), 'endReached');

  expect(app.stores.scans.getState().records).toHaveLength(100);
});

it('deletes a scan and its photo after confirmation', async () => {
  const app = await renderHistory([buildScan('weed')]);

  requestDeletion();
  await press(app, 'Delete');

  expect(screen.getByText('No scans yet')).toBeVisible();
  expect(app.services.photoFiles.fileNames.size).toBe(0);
});

it('keeps a scan when deletion is cancelled', async () => {
  const app = await renderHistory([buildScan('weed')]);

  requestDeletion();
  await press(app, 'Cancel');

  expect(queryRows()).toHaveLength(1);
});

it('deletes a scan from its result', async () => {
  const app = await renderHistory([buildScan('weed')]);
  await press(app, /Dandelion/);

  await press(app, 'Delete');
  await app.user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await advanceTime(0);

  expect(screen.getByText('No scans yet')).toBeVisible();
});

it('still lists a scan whose photo is missing', async () => {
  await renderHistory([buildScan('weed')]);

  screen.UNSAFE_getAllByType(Image).forEach((image) => fireEvent(image, 'error'));

  expect(screen.getByRole('img', { name: 'Photo unavailable' })).toBeVisible();
  expect(screen.getByText('Dandelion')).toBeVisible();
});

it('leads from the empty state to the scanners', async () => {
  const app = await renderHistory([]);

  await press(app, 'Scan');

  expect(app.navigation.getCurrentRoute().name).toBe('ScanPicker');
});
