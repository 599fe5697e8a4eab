import * as z from 'zod';

import { failFromStep } from '../../test/failingFiles';
import { createMemoryDataFiles } from '../../test/memoryFiles';
import { createDocuments } from './documents';

const schema = z.object({ text: z.string() });

const readNote = (dataFiles) => createDocuments(dataFiles).readDocument('note', schema);

function createFilesWithNote(text) {
  const dataFiles = createMemoryDataFiles();
  createDocuments(dataFiles).writeDocument('note', { text });
  return dataFiles;
}

function writeUntilKilled(dataFiles, text, step) {
  const documents = createDocuments(failFromStep(dataFiles, step));
  expect(() => documents.writeDocument('note', { text })).toThrow('Simulated failure');
}

it('reads back what was written', () => {
  expect(readNote(createFilesWithNote('old'))).toEqual({ text: 'old' });
});

it('returns null for a document that was never written', () => {
  expect(readNote(createMemoryDataFiles())).toBeNull();
});

it.each([
  [0, 'old'],
  [1, 'old'],
  [2, 'new'],
  [3, 'new'],
])('after being killed at step %d of a write, reads the %s version', (step, expected) => {
  const dataFiles = createFilesWithNote('old');

  writeUntilKilled(dataFiles, 'new', step);

  expect(readNote(dataFiles)).toEqual({ text: expected });
});

it.each([0, 1, 2, 3])(
  'keeps the only copy when the write after a failed move stops at step %d',
  (step) => {
    const dataFiles = createFilesWithNote('old');
    writeUntilKilled(dataFiles, 'only copy', 3);

    writeUntilKilled(dataFiles, 'newest', step);

    expect(readNote(dataFiles)).toEqual({ text: 'only copy' });
  },
);

it('lists a document that exists only as a temporary file', () => {
  const dataFiles = createFilesWithNote('old');

  writeUntilKilled(dataFiles, 'new', 3);

  expect(createDocuments(dataFiles).listDocumentNames()).toEqual(['note']);
});

it('reads a complete document while its interrupted write cannot be finished', () => {
  const dataFiles = createFilesWithNote('old');
  writeUntilKilled(dataFiles, 'new', 2);

  expect(readNote(failFromStep(dataFiles, 0))).toEqual({ text: 'new' });
});

describe.each([
  ['truncated', '{"version":1,"data":{"te'],
  ['empty', ''],
  ['newer-version', '{"version":2,"data":{"text":"future"}}'],
  ['invalid', '{"version":1,"data":{"text":7}}'],
])('a %s file', (_kind, text) => {
  it('survives the next write under another name', () => {
    const dataFiles = createMemoryDataFiles({ 'note.json': text });
    const documents = createDocuments(dataFiles);
    expect(() => documents.readDocument('note', schema)).toThrow();

    documents.writeDocument('note', { text: 'new' });

    expect([...dataFiles.texts]).toContainEqual([expect.stringContaining('.unreadable-'), text]);
  });
});

it('refuses to overwrite an unreadable file that cannot be renamed', () => {
  const dataFiles = createMemoryDataFiles({ 'note.json': '{' });
  const documents = createDocuments(failFromStep(dataFiles, 0));
  expect(() => documents.readDocument('note', schema)).toThrow();

  expect(() => documents.writeDocument('note', { text: 'new' })).toThrow();

  expect(dataFiles.readText('note.json')).toBe('{');
});

it('deletes every file except the kept documents', () => {
  const dataFiles = createMemoryDataFiles({
    'a.json': '',
    'b.json': '',
    'b.json.unreadable-1': '',
  });

  createDocuments(dataFiles).deleteAllDocuments(['b']);

  expect(dataFiles.listFileNames()).toEqual(['b.json']);
});
