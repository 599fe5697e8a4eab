import { createStore } from 'zustand';

import { toDayKey } from '../domain/dates';

function readClock() {
  const now = new Date();
  return { now, todayKey: toDayKey(now) };
}

/** The clock and the network, as state that screens can subscribe to. */
export function createEnvironmentStore() {
  return createStore((set) => ({
    ...readClock(),
    isOnline: true,
    refreshClock: () => set(readClock()),
    setOnline: (isOnline) => set({ isOnline }),
  }));
}
