import { fillDisk } from '../../test/failingFiles';
import { createMemoryDataFiles } from '../../test/memoryFiles';
import { createStorageStore } from './storage';

it('writes queued data along with the next write that succeeds', () => {
  const dataFiles = createMemoryDataFiles();
  const { writeDocument } = createStorageStore(dataFiles).getState();
  const freeDisk = fillDisk(dataFiles);
  writeDocument('first', {});
  freeDisk();

  writeDocument('second', {});

  expect(dataFiles.listFileNames()).toEqual(['first.json', 'second.json']);
});

it('ignores a write that arrives after all data was deleted', () => {
  const dataFiles = createMemoryDataFiles();
  const { writeDocument, deleteAllDocuments } = createStorageStore(dataFiles).getState();
  deleteAllDocuments([]);

  writeDocument('weather', {});

  expect(dataFiles.listFileNames()).toEqual([]);
});
