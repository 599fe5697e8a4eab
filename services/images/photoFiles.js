import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Where expo-image-picker and expo-image-manipulator leave their output.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

function deleteCacheDirectories() {
  CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
}

/** Stored photos, referenced by file name because iOS moves the document directory on update. */
export function createPhotoFiles() {
  const directory = new Directory(Paths.document, 'photos');

  return {
    /** Copies the photo at `uri` into permanent storage and resolves to its file name. */
    async savePhoto(uri) {
      const fileName = `${randomUUID()}.jpg`;
      const destination = new File(directory, fileName);
      directory.create({ idempotent: true });
      try {
        await new File(uri).copy(destination);
      } catch (error) {
        // A full disk leaves a partial file.
        deleteIfPresent(destination);
        throw error;
      }
      return fileName;
    },

    getPhotoUri: (fileName) => new File(directory, fileName).uri,

    deletePhoto: async (fileName) => deleteIfPresent(new File(directory, fileName)),

    /** Deletes a cache file that the photo picker or the photo editor created. */
    deleteTemporaryPhoto: async (uri) => deleteIfPresent(new File(uri)),

    deleteTemporaryPhotos: async () => deleteCacheDirectories(),

    async deleteAllPhotos() {
      deleteIfPresent(directory);
      deleteCacheDirectories();
    },

    /** Resolves to the value that sends the photo at `uri` as a `FormData` field. */
    createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
  };
}
