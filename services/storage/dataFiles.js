import { Directory, File, Paths } from 'expo-file-system';

/** Text files in the app's data directory. Every call is synchronous and throws on failure. */
export function createDataFiles() {
  const directory = new Directory(Paths.document, 'data');

  return {
    listFileNames: () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    hasFile: (fileName) => new File(directory, fileName).exists,
    readText: (fileName) => new File(directory, fileName).textSync(),
    writeText(fileName, text) {
      directory.create({ idempotent: true });
      new File(directory, fileName).write(text);
    },
    /** Deletes the destination first if it exists, so the replacement is not atomic. */
    moveFile(fileName, destinationName) {
      const destination = new File(directory, destinationName);
      new File(directory, fileName).moveSync(destination, { overwrite: true });
    },
    deleteFile: (fileName) => new File(directory, fileName).delete(),
  };
}
