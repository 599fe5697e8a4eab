import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

/**
 * Creates a store that is read from the document `name` now, and written on every change.
 * Only the keys of `schema`, a zod object, are stored.
 */
export function createPersistedStore({ storage, name, schema }, createState) {
  const { readDocument, writeDocument } = storage.getState();
  const storedKeys = Object.keys(schema.shape);

  return createStore(
    persist(createState, {
      name,
      partialize: (state) => Object.fromEntries(storedKeys.map((key) => [key, state[key]])),
      storage: {
        getItem: () => ({ state: readDocument(name, schema) }),
        setItem: (_name, { state }) => writeDocument(name, state),
      },
    }),
  );
}
