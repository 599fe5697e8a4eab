import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Where expo-image-picker and expo-image-manipulator leave their output.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** Stored photos, referenced by file name because iOS moves the document directory on update. */
export function createPhotoFiles() {
  const directory = new Directory(Paths.document, 'photos');

  return {
    /** Copies the photo at `uri` into permanent storage and resolves to its file name. */
    async savePhoto(uri) {
      const fileName = `${randomUUID()}.jpg`;
      directory.create({ idempotent: true });
      await new File(uri).copy(new File(directory, fileName));
      return fileName;
    },

    getPhotoUri: (fileName) => new File(directory, fileName).uri,

    deletePhoto: async (fileName) => deleteIfPresent(new File(directory, fileName)),

    async deleteAllPhotos() {
      deleteIfPresent(directory);
      CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
    },

    /** Resolves to the value that sends the photo at `uri` as a `FormData` field. */
    createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
  };
}
