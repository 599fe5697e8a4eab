/** The `dataFiles` service on localStorage, with one key for each file. */
export function createBrowserDataFiles() {
  return {
    listFileNames: () => Object.keys(localStorage).filter((key) => key.includes('.json')),
    hasFile: (fileName) => localStorage.getItem(fileName) !== null,
    readText: (fileName) => localStorage.getItem(fileName),
    writeText: (fileName, text) => localStorage.setItem(fileName, text),
    moveFile(fileName, destinationName) {
      localStorage.setItem(destinationName, localStorage.getItem(fileName));
      localStorage.removeItem(fileName);
    },
    deleteFile: (fileName) => localStorage.removeItem(fileName),
  };
}
