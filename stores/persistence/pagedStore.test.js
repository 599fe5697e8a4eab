import * as z from 'zod';

import { buildDataFiles } from '../../test/buildDataFiles';
import { createMemoryDataFiles } from '../../test/memoryFiles';
import { createPagedStore, PAGE_SIZE } from './pagedStore';
import { createStorageStore } from './storage';

const recordSchema = z.object({ id: z.number(), text: z.string().optional() });

function openStore(dataFiles) {
  return createPagedStore({ storage: createStorageStore(dataFiles), name: 'notes', recordSchema });
}

/** Stores the ids from `recordCount` down to 1. */
function createFiles(recordCount) {
  const notes = Array.from({ length: recordCount }, (_, index) => ({ id: recordCount - index }));
  return createMemoryDataFiles(buildDataFiles({ profile: null, notes }));
}

function listStoredIds(dataFiles) {
  const store = openStore(dataFiles);
  store.getState().loadRecordsUntil(() => false);
  return store.getState().records.map((record) => record.id);
}

it('loads only the newest page at launch', () => {
  expect(openStore(createFiles(20 * PAGE_SIZE)).getState().records).toHaveLength(PAGE_SIZE);
});

it('orders pages by number, not as text', () => {
  expect(openStore(createFiles(10 * PAGE_SIZE)).getState().records[0].id).toBe(10 * PAGE_SIZE);
});

it('loads one more page on request', () => {
  const store = openStore(createFiles(3 * PAGE_SIZE));

  store.getState().loadOlderRecords();

  expect(store.getState().records).toHaveLength(2 * PAGE_SIZE);
});

it('writes one page when a record is added', () => {
  const dataFiles = createFiles(20 * PAGE_SIZE + 1);
  const writeText = jest.spyOn(dataFiles, 'writeText');

  openStore(dataFiles).getState().addRecord({ id: 0 });

  expect(writeText.mock.calls.map(([fileName]) => fileName)).toEqual(['notes.21.json.tmp']);
});

it('keeps every record when an addition starts a new page', () => {
  const dataFiles = createFiles(PAGE_SIZE);
  const previousIds = listStoredIds(dataFiles);

  openStore(dataFiles).getState().addRecord({ id: 999 });

  expect(listStoredIds(dataFiles)).toEqual([999, ...previousIds]);
});

it('stores an update', () => {
  const dataFiles = createFiles(1);

  openStore(dataFiles).getState().updateRecord(1, { text: 'changed' });

  expect(openStore(dataFiles).getState().records).toEqual([{ id: 1, text: 'changed' }]);
});

it('stores a removal', () => {
  const dataFiles = createFiles(3);

  openStore(dataFiles).getState().removeRecord(2);

  expect(listStoredIds(dataFiles)).toEqual([3, 1]);
});

it('removes the records of unloaded pages too', () => {
  const dataFiles = createFiles(3 * PAGE_SIZE);

  openStore(dataFiles).getState().removeAllRecords();

  expect(listStoredIds(dataFiles)).toEqual([]);
});

it('opens the other pages when one is unreadable', () => {
  const dataFiles = createFiles(2 * PAGE_SIZE);
  dataFiles.writeText('notes.2.json', '');

  expect(listStoredIds(dataFiles)).toHaveLength(PAGE_SIZE);
});
