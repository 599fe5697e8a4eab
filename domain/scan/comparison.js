/**
 * Returns the `{ before, after }` to compare among `scans` (newest first, at least two). Without a
 * choice, `after` is the newest scan and `before` an older one, of the same type if there is one.
 */
export function getComparedScans(scans, { beforeId, afterId }) {
  const after = scans.find(({ id }) => id === afterId) ?? scans[0];
  const otherScans = scans.filter((scan) => scan !== after);
  const before =
    otherScans.find(({ id }) => id === beforeId) ??
    otherScans.find(({ type }) => type === after.type) ??
    otherScans[0];
  return { before, after };
}

/** Returns the ids after `scanId` is chosen for `side`. Choosing the other side's scan swaps them. */
export function chooseComparedScan({ before, after }, side, scanId) {
  return side === 'before'
    ? { beforeId: scanId, afterId: scanId === after.id ? before.id : after.id }
    : { afterId: scanId, beforeId: scanId === before.id ? after.id : before.id };
}
