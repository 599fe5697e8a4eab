import { Directory, Paths } from 'expo-file-system';

import { createDataFiles } from './dataFiles';

afterEach(() => new Directory(Paths.document).list().forEach((entry) => entry.delete()));

it('lists no files before the first write', () => {
  expect(createDataFiles().listFileNames()).toEqual([]);
});

it('reads text that an earlier instance wrote', () => {
  createDataFiles().writeText('note.json', 'Rasen 芝生');

  expect(createDataFiles().readText('note.json')).toBe('Rasen 芝生');
});

it('replaces the destination of a move', () => {
  const dataFiles = createDataFiles();
  dataFiles.writeText('note.json', 'old');
  dataFiles.writeText('note.json.tmp', 'new');

  dataFiles.moveFile('note.json.tmp', 'note.json');

  expect(dataFiles.listFileNames().map(dataFiles.readText)).toEqual(['new']);
});

it('deletes a file', () => {
  const dataFiles = createDataFiles();
  dataFiles.writeText('note.json', 'text');

  dataFiles.deleteFile('note.json');

  expect(dataFiles.hasFile('note.json')).toBe(false);
});
