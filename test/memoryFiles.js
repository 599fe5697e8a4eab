/** The `dataFiles` service in memory. `texts` exposes the files. */
export function createMemoryDataFiles(initialFiles = {}) {
  const texts = new Map(Object.entries(initialFiles));

  return {
    texts,
    listFileNames: () => [...texts.keys()],
    hasFile: (fileName) => texts.has(fileName),
    readText: (fileName) => texts.get(fileName),
    writeText: (fileName, text) => texts.set(fileName, text),
    moveFile(fileName, destinationName) {
      texts.set(destinationName, texts.get(fileName));
      texts.delete(fileName);
    },
    deleteFile: (fileName) => texts.delete(fileName),
  };
}

/** The `photoFiles` service in memory. `fileNames` exposes the stored photos. */
export function createMemoryPhotoFiles(initialFileNames = []) {
  const fileNames = new Set(initialFileNames);
  let savedCount = 0;

  return {
    fileNames,
    async savePhoto() {
      savedCount += 1;
      const fileName = `saved-${savedCount}.jpg`;
      fileNames.add(fileName);
      return fileName;
    },
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    deletePhoto: async (fileName) => fileNames.delete(fileName),
    deleteAllPhotos: async () => fileNames.clear(),
    deleteTemporaryPhoto: jest.fn(async () => {}),
    deleteTemporaryPhotos: jest.fn(async () => {}),
    createUploadPart: async (uri) => uri,
  };
}
