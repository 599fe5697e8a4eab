import * as z from 'zod';
import { createStore } from 'zustand';

export const PAGE_SIZE = 50;

export const getPageName = (name, pageNumber) => `${name}.${pageNumber}`;

function listPageNumbers(documentNames, name) {
  return documentNames
    .map((documentName) => documentName.split('.'))
    .filter(([prefix, pageNumber]) => prefix === name && pageNumber !== undefined)
    .map(([, pageNumber]) => Number(pageNumber))
    .sort((first, second) => second - first);
}

/**
 * Creates a store for a list that grows without limit. Records are stored in pages of PAGE_SIZE,
 * so that launch reads only the newest ones and a change rewrites one page.
 *
 * `records` holds the loaded records, the last added first. `createActions(set, get)` adds the
 * store's own actions.
 */
export function createPagedStore({ storage, name, recordSchema }, createActions = () => ({})) {
  const { listDocumentNames, readDocument, writeDocument } = storage.getState();
  const pageSchema = z.array(recordSchema);
  const unloadedPageNumbers = listPageNumbers(listDocumentNames(), name);
  // Newest page first.
  const loadedPages = [];

  const listLoadedRecords = () => loadedPages.flatMap((page) => page.records);
  const findPage = (id) =>
    loadedPages.find((page) => page.records.some((record) => record.id === id));

  const store = createStore((set, get) => {
    function publishRecords() {
      set({ records: listLoadedRecords(), hasOlderRecords: unloadedPageNumbers.length > 0 });
    }

    function writePage(page, records) {
      page.records = records;
      writeDocument(getPageName(name, page.number), records);
    }

    function changePageOf(id, changeRecords) {
      const page = findPage(id);
      if (page) {
        writePage(page, changeRecords(page.records));
        publishRecords();
      }
    }

    return {
      records: [],
      hasOlderRecords: false,

      /** Loads older pages until `isEnough(records)` holds or none is left. */
      loadRecordsUntil(isEnough) {
        const initialPageCount = loadedPages.length;
        while (unloadedPageNumbers.length > 0 && !isEnough(listLoadedRecords())) {
          const number = unloadedPageNumbers.shift();
          loadedPages.push({
            number,
            records: readDocument(getPageName(name, number), pageSchema) ?? [],
          });
        }
        if (loadedPages.length > initialPageCount) {
          publishRecords();
        }
      },

      loadOlderRecords() {
        const loadedCount = get().records.length;
        get().loadRecordsUntil((records) => records.length > loadedCount);
      },

      addRecord(record) {
        if (loadedPages.length === 0 || loadedPages[0].records.length >= PAGE_SIZE) {
          loadedPages.unshift({ number: (loadedPages[0]?.number ?? 0) + 1, records: [] });
        }
        writePage(loadedPages[0], [record, ...loadedPages[0].records]);
        publishRecords();
      },

      updateRecord(id, changes) {
        changePageOf(id, (records) =>
          records.map((record) => (record.id === id ? { ...record, ...changes } : record)),
        );
      },

      removeRecord(id) {
        changePageOf(id, (records) => records.filter((record) => record.id !== id));
      },

      /** Removes every record, loaded or not, and returns them. */
      removeAllRecords() {
        get().loadRecordsUntil(() => false);
        const removedRecords = get().records;
        loadedPages
          .filter((page) => page.records.length > 0)
          .forEach((page) => writePage(page, []));
        publishRecords();
        return removedRecords;
      },

      ...createActions(set, get),
    };
  });

  store.getState().loadRecordsUntil((records) => records.length >= PAGE_SIZE);
  return store;
}
