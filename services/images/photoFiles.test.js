import { Directory, File, Paths } from 'expo-file-system';

import { createPhotoFiles } from './photoFiles';

const photoFiles = createPhotoFiles();

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'photo.jpg');
  file.create({ intermediates: true });
  file.write('pixels');
  return file;
}

const getStoredFile = (fileName) => new File(photoFiles.getPhotoUri(fileName));

afterEach(async () => {
  jest.restoreAllMocks();
  await photoFiles.deleteAllPhotos();
});

it('copies a photo into the document directory', async () => {
  const fileName = await photoFiles.savePhoto(createCacheFile('ImageManipulator').uri);

  expect(new File(Paths.document, 'photos', fileName).textSync()).toBe('pixels');
});

it('leaves no partial file when the copy fails', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    destination.write('pix');
    throw new Error('No space left on device');
  });

  await expect(photoFiles.savePhoto(createCacheFile('ImagePicker').uri)).rejects.toThrow('space');

  expect(new Directory(Paths.document, 'photos').list()).toEqual([]);
});

it('deletes a stored photo', async () => {
  const fileName = await photoFiles.savePhoto(createCacheFile('ImagePicker').uri);

  await photoFiles.deletePhoto(fileName);

  expect(getStoredFile(fileName).exists).toBe(false);
});

it('accepts deleting a photo that is already missing', async () => {
  await expect(photoFiles.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

it('deletes one temporary photo', async () => {
  const file = createCacheFile('ImagePicker');

  await photoFiles.deleteTemporaryPhoto(file.uri);

  expect(file.exists).toBe(false);
});

it('deletes every temporary photo and keeps the stored ones', async () => {
  const cacheFiles = ['ImagePicker', 'ImageManipulator'].map(createCacheFile);
  const fileName = await photoFiles.savePhoto(cacheFiles[0].uri);

  await photoFiles.deleteTemporaryPhotos();

  expect(cacheFiles.map((file) => file.exists)).toEqual([false, false]);
  expect(getStoredFile(fileName).exists).toBe(true);
});

it('deletes stored and temporary photos together', async () => {
  const cacheFile = createCacheFile('ImagePicker');
  const fileName = await photoFiles.savePhoto(cacheFile.uri);

  await photoFiles.deleteAllPhotos();

  expect([cacheFile.exists, getStoredFile(fileName).exists]).toEqual([false, false]);
});
