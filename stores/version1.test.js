import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestServices } from '../test/createTestServices';
import { createMemoryDataFiles } from '../test/memoryFiles';
import { renderApp } from '../test/renderApp';
import { createStores } from './createStores';

const FIXTURE_DIRECTORY = path.join(__dirname, '../test/fixtures/version1');

const listFixtureFiles = (directory) => readdirSync(path.join(FIXTURE_DIRECTORY, directory));
const readDataFile = (fileName) =>
  readFileSync(path.join(FIXTURE_DIRECTORY, 'data', fileName), 'utf8');
const readStoredData = (fileName) => JSON.parse(readDataFile(fileName)).data;

function createFixtureServices() {
  const files = listFixtureFiles('data').map((fileName) => [fileName, readDataFile(fileName)]);
  return createTestServices({ dataFiles: createMemoryDataFiles(Object.fromEntries(files)) });
}

it.each(listFixtureFiles('data'))('opens every value of the version 1 file %s', (fileName) => {
  const [storeName] = fileName.split('.');
  const data = readStoredData(fileName);

  const state = createStores(createFixtureServices())[storeName].getState();

  expect(state).toMatchObject(Array.isArray(data) ? { records: data } : data);
});

it('finds the photo of every version 1 scan and message', () => {
  const { scans, messages } = createStores(createFixtureServices());

  const records = [...scans.getState().records, ...messages.getState().records];
  const fileNames = records.map((record) => record.imageFileName).filter(Boolean);

  expect(fileNames.sort()).toEqual(listFixtureFiles('photos'));
});

it.each(readStoredData('scans.1.json'))(
  'shows the result of a version 1 $type scan',
  async ({ id }) => {
    await renderApp({ services: createFixtureServices(), route: ['Result', { scanId: id }] });

    expect(screen.getByRole('button', { name: 'Ask assistant about this' })).toBeOnTheScreen();
  },
);
