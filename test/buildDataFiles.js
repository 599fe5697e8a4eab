import { FORMAT_VERSION } from '../services/storage/documents';
import { getPageName, PAGE_SIZE } from '../stores/persistence/pagedStore';
import { buildProfile } from './factories';

function splitIntoPages(name, newestFirstRecords) {
  const records = [...newestFirstRecords].reverse();
  return Array.from({ length: Math.ceil(records.length / PAGE_SIZE) }, (_, index) => [
    getPageName(name, index + 1),
    records.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE).reverse(),
  ]);
}

/**
 * Returns `{ fileName: text }` for a phone with this data stored. `profile` holds overrides, or
 * is null for a fresh install. Every other key names a store: an object is its stored state, and
 * an array is a paged store's records, newest first.
 */
export function buildDataFiles({ profile = {}, ...states } = {}) {
  const allStates = { ...(profile && { profile: { profile: buildProfile(profile) } }), ...states };
  const documents = Object.entries(allStates).flatMap(([name, state]) =>
    Array.isArray(state) ? splitIntoPages(name, state) : [[name, state]],
  );
  return Object.fromEntries(
    documents.map(([name, data]) => [
      `${name}.json`,
      JSON.stringify({ version: FORMAT_VERSION, data }),
    ]),
  );
}
