import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Provides `{ services, stores, restartApp }`. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

/** For reading current state inside an event handler: `stores.scans.getState()`. */
export function useStores() {
  return useContext(AppContext).stores;
}

export function useAppStore(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}

/** Returns a function that rebuilds the stores from the stored files and remounts the app. */
export function useRestartApp() {
  return useContext(AppContext).restartApp;
}
