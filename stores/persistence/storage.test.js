import * as z from 'zod';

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

describe('an unreadable file', () => {
  function launchWithUnreadableFile() {
    const dataFiles = createMemoryDataFiles({ 'tasks.json': '{' });
    const storage = createStorageStore(dataFiles).getState();
    storage.readDocument('tasks', z.object({}));
    return { dataFiles, storage };
  }

  it('is reported again at the next launch if the notice was not dismissed', () => {
    const { dataFiles } = launchWithUnreadableFile();

    expect(createStorageStore(dataFiles).getState().unreadableNames).toEqual(['tasks']);
  });

  it('is not reported again once dismissed', () => {
    const { dataFiles, storage } = launchWithUnreadableFile();

    storage.dismissUnreadableNames();

    expect(createStorageStore(dataFiles).getState().unreadableNames).toEqual([]);
  });

  it('is kept once dismissed', () => {
    const { dataFiles, storage } = launchWithUnreadableFile();

    storage.dismissUnreadableNames();

    expect([...dataFiles.texts.values()]).toEqual(['{']);
  });
});
