import { View } from 'react-native';

import { FakeBilling } from '../dev/FakeBilling';
import { createApi } from '../services/api/createApi';
import { buildDataFiles } from './buildDataFiles';
import { FakeNotifier } from './FakeNotifier';
import { FakeServer } from './FakeServer';
import { createMemoryDataFiles, createMemoryPhotoFiles } from './memoryFiles';

export const PICKED_PHOTO = { uri: 'file:///cache/picked.jpg', width: 4000, height: 3000 };
export const PREPARED_PHOTO = { uri: 'file:///cache/prepared.jpg', width: 1600, height: 1200 };

const BRITISH_LOCALE = { languageTags: ['en-GB'], regionCode: 'GB', decimalSeparator: '.' };

function createFakeNetwork(isInitiallyOnline) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** `data` is as for buildDataFiles. `overrides` replace whole services. */
export function createTestServices({
  data,
  locale = BRITISH_LOCALE,
  isOnline = true,
  server = new FakeServer(),
  ...overrides
} = {}) {
  const photoFiles = overrides.photoFiles ?? createMemoryPhotoFiles();

  return {
    server,
    api: createApi({ baseUrl: 'https://api.test', photoFiles, adapter: server.adapter }),
    billing: new FakeBilling({ subscription: data?.entitlement?.entitlement }),
    dataFiles: createMemoryDataFiles(buildDataFiles(data)),
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    device: {
      appVersion: '1.0.0',
      getLocale: () => locale,
      setLayoutDirection: jest.fn(),
      setThemePreference: jest.fn(),
      openSystemSettings: jest.fn(),
      openUrl: jest.fn(),
    },
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    location: {},
    network: createFakeNetwork(isOnline),
    notifier: new FakeNotifier(),
    photoEditor: { preparePhoto: jest.fn(async () => PREPARED_PHOTO) },
    photoFiles,
    photoPicker: {
      pickPhoto: jest.fn(async () => ({ status: 'picked', photo: PICKED_PHOTO })),
      getPendingPhoto: jest.fn(async () => null),
    },
    ...overrides,
  };
}
