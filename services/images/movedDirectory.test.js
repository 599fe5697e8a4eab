import { Directory, File, Paths } from 'expo-file-system';

import { createPhotoFiles } from '../images/photoFiles';

function setDocumentDirectory(containerName) {
  const documentDirectory = new Directory(Paths.cache, containerName);
  documentDirectory.create();
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(documentDirectory);
}

it('resolves a stored photo in the document directory that an update has moved', async () => {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write('pixels');
  setDocumentDirectory('old-container');
  const fileName = await createPhotoFiles().savePhoto(pickedFile.uri);

  setDocumentDirectory('new-container');

  expect(createPhotoFiles().getPhotoUri(fileName)).toMatch(/\/new-container\/photos\/[\w-]+\.jpg$/);
});
