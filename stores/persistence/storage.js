import { createStore } from 'zustand';

import { createDocuments } from '../../services/storage/documents';

/**
 * The stores' access to documents. It never throws on a read or write: a failure becomes state
 * that the UI reports, and data that could not be written stays queued until a write succeeds.
 */
export function createStorageStore(dataFiles) {
  const documents = createDocuments(dataFiles);
  const pendingWrites = new Map();
  let isClosed = false;

  return createStore((set) => {
    function flushWrites() {
      const failedWrites = [...pendingWrites].filter(([name, data]) => !tryWrite(name, data));
      set({ hasUnsavedChanges: failedWrites.length > 0 });
    }

    function tryWrite(name, data) {
      try {
        documents.writeDocument(name, data);
        pendingWrites.delete(name);
        return true;
      } catch {
        return false;
      }
    }

    return {
      hasUnsavedChanges: false,
      unreadableNames: documents.listUnreadableNames(),

      listDocumentNames: documents.listDocumentNames,

      readDocument(name, schema) {
        try {
          return documents.readDocument(name, schema);
        } catch {
          set((state) => ({ unreadableNames: [...state.unreadableNames, name] }));
          return null;
        }
      },

      writeDocument(name, data) {
        if (!isClosed) {
          pendingWrites.set(name, data);
          flushWrites();
        }
      },

      flushWrites,

      dismissUnreadableNames() {
        set({ unreadableNames: [] });
        documents.acknowledgeUnreadableFiles();
      },

      /**
       * Deletes the stored data and ignores later writes, so that a request still in flight cannot
       * bring any of it back. Throws on failure.
       */
      deleteAllDocuments(keptNames) {
        documents.deleteAllDocuments(keptNames);
        pendingWrites.clear();
        isClosed = true;
      },
    };
  });
}
