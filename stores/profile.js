import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { createProfile, profileSchema } from '../domain/profile';
import { matchLanguage } from '../services/i18n/languages';
import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({ profile: profileSchema });

export function createProfileStore(storage, { device }) {
  const { languageTags, regionCode } = device.getLocale();

  return createPersistedStore({ storage, name: 'profile', schema }, (set) => ({
    profile: createProfile({
      id: randomUUID(),
      language: matchLanguage(languageTags),
      countryCode: regionCode,
    }),
    updateProfile: (changes) => set(({ profile }) => ({ profile: { ...profile, ...changes } })),
  }));
}
