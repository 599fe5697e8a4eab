import { randomUUID } from 'expo-crypto';
import { clear, del, entries, set } from 'idb-keyval';

const fetchBlob = async (uri) => (await fetch(uri)).blob();

/** The `photoFiles` service on IndexedDB. */
export async function createBrowserPhotoFiles() {
  const storedPhotos = await entries();
  const urls = new Map(
    storedPhotos.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  return {
    async savePhoto(uri) {
      const fileName = `${randomUUID()}.jpg`;
      const blob = await fetchBlob(uri);
      await set(fileName, blob);
      urls.set(fileName, URL.createObjectURL(blob));
      return fileName;
    },
    getPhotoUri: (fileName) => urls.get(fileName) ?? `/photos/${fileName}`,
    async deletePhoto(fileName) {
      urls.delete(fileName);
      await del(fileName);
    },
    async deleteAllPhotos() {
      urls.clear();
      await clear();
    },
    deleteTemporaryPhoto: async (uri) => URL.revokeObjectURL(uri),
    // Object URLs end with the page.
    deleteTemporaryPhotos: async () => {},
    createUploadPart: async (uri) =>
      new File([await fetchBlob(uri)], 'photo.jpg', { type: 'image/jpeg' }),
  };
}
