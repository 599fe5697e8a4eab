export const FORMAT_VERSION = 1;

const DOCUMENT_FILE_NAME = /^(.+)\.json(\.tmp)?$/;
const UNACKNOWLEDGED_FILE_NAME = /^(.+)\.json(\.tmp)?\.unreadable-\d+$/;

const getFileName = (name) => `${name}.json`;
const getTemporaryFileName = (name) => `${name}.json.tmp`;

function isCompleteJson(text) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * Versioned JSON documents on top of `dataFiles`. A write goes to a temporary file and then moves
 * into position, so one complete version exists whenever the process is killed.
 */
export function createDocuments(dataFiles) {
  // Unreadable documents that could not be renamed yet, and so must not be overwritten.
  const protectedNames = new Set();

  function hasInterruptedWrite(name) {
    const fileName = getTemporaryFileName(name);
    return dataFiles.hasFile(fileName) && isCompleteJson(dataFiles.readText(fileName));
  }

  const finishWrite = (name) => dataFiles.moveFile(getTemporaryFileName(name), getFileName(name));

  function renameUnreadableFiles(name) {
    [getFileName(name), getTemporaryFileName(name)]
      .filter(dataFiles.hasFile)
      .forEach((fileName) => dataFiles.moveFile(fileName, `${fileName}.unreadable-${Date.now()}`));
    protectedNames.delete(name);
  }

  function listNames(fileNamePattern) {
    const names = dataFiles.listFileNames().map((fileName) => fileName.match(fileNamePattern)?.[1]);
    return [...new Set(names.filter(Boolean))];
  }

  function parseFile(fileName, schema) {
    const { version, data } = JSON.parse(dataFiles.readText(fileName));
    if (version !== FORMAT_VERSION) {
      throw new Error(`File ${fileName} has version ${version}; expected ${FORMAT_VERSION}.`);
    }
    return schema.parse(data);
  }

  return {
    /** Returns null if the document does not exist. Renames an unreadable one, and throws. */
    readDocument(name, schema) {
      try {
        const fileName = hasInterruptedWrite(name) ? getTemporaryFileName(name) : getFileName(name);
        return dataFiles.hasFile(fileName) ? parseFile(fileName, schema) : null;
      } catch (error) {
        protectedNames.add(name);
        renameUnreadableFiles(name);
        throw error;
      }
    },

    writeDocument(name, data) {
      if (protectedNames.has(name)) {
        renameUnreadableFiles(name);
      }
      // The temporary file of an interrupted write may be the only copy.
      if (hasInterruptedWrite(name)) {
        finishWrite(name);
      }
      const text = JSON.stringify({ version: FORMAT_VERSION, data });
      dataFiles.writeText(getTemporaryFileName(name), text);
      finishWrite(name);
    },

    listDocumentNames: () => listNames(DOCUMENT_FILE_NAME),

    /** Lists the documents that were found unreadable and are not yet acknowledged. */
    listUnreadableNames: () => listNames(UNACKNOWLEDGED_FILE_NAME),

    acknowledgeUnreadableFiles() {
      dataFiles
        .listFileNames()
        .filter((fileName) => UNACKNOWLEDGED_FILE_NAME.test(fileName))
        .forEach((fileName) => dataFiles.moveFile(fileName, `${fileName}.acknowledged`));
    },

    /** Deletes every file, renamed ones included, except the documents in `keptNames`. */
    deleteAllDocuments(keptNames) {
      const keptFileNames = [...keptNames.map(getFileName), ...keptNames.map(getTemporaryFileName)];
      dataFiles
        .listFileNames()
        .filter((fileName) => !keptFileNames.includes(fileName))
        .forEach(dataFiles.deleteFile);
    },
  };
}
