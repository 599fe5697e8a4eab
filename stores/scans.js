import { scanSchema } from '../domain/scan/scan';
import { createPagedStore } from './persistence/pagedStore';

export function createScansStore(storage, { photoFiles }) {
  return createPagedStore({ storage, name: 'scans', recordSchema: scanSchema }, (_set, get) => ({
    /** Removes the scan and its photo file. */
    async deleteScan({ id, imageFileName }) {
      get().removeRecord(id);
      if (imageFileName !== null) {
        await photoFiles.deletePhoto(imageFileName);
      }
    },
  }));
}
