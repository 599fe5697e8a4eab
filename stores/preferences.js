import * as z from 'zod';

import { createPersistedStore } from './persistence/persistedStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

const schema = z.object({
  themePreference: z.enum(THEME_PREFERENCES),
  areRemindersEnabled: z.boolean(),
});

export function createPreferencesStore(storage) {
  return createPersistedStore({ storage, name: 'preferences', schema }, (set) => ({
    themePreference: 'system',
    areRemindersEnabled: true,
    setThemePreference: (themePreference) => set({ themePreference }),
    setRemindersEnabled: (areRemindersEnabled) => set({ areRemindersEnabled }),
  }));
}
