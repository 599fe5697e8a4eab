/**
 * Wraps `dataFiles` as the phone behaves, and fails from its change number `failingStep` on. A
 * write is two steps (half the text, then all of it), and so is a move (delete, then rename).
 */
export function failFromStep(dataFiles, failingStep) {
  let stepCount = 0;

  function runStep(change) {
    if (stepCount >= failingStep) {
      throw new Error(`Simulated failure at step ${failingStep}.`);
    }
    stepCount += 1;
    change();
  }

  return {
    ...dataFiles,
    writeText(fileName, text) {
      runStep(() => dataFiles.writeText(fileName, text.slice(0, text.length / 2)));
      runStep(() => dataFiles.writeText(fileName, text));
    },
    moveFile(fileName, destinationName) {
      runStep(() => dataFiles.deleteFile(destinationName));
      runStep(() => dataFiles.moveFile(fileName, destinationName));
    },
  };
}

/** Makes every write to `dataFiles` fail until the returned function is called. */
export function fillDisk(dataFiles) {
  const writeText = jest.spyOn(dataFiles, 'writeText').mockImplementation(() => {
    throw new Error('No space left on device.');
  });
  return () => writeText.mockRestore();
}
