import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Outside the app's data directory, so that the settings outlast "Delete all data".
const fileStorage = {
  getItem(name) {
    const file = new File(Paths.document, name);
    return file.exists ? file.textSync() : null;
  },
  setItem: (name, text) => new File(Paths.document, name).write(text),
};

const storage = Platform.OS === 'web' ? localStorage : fileStorage;

/** Returns null if the setting was never written. */
export const readDevSetting = (name) => JSON.parse(storage.getItem(name));

export const writeDevSetting = (name, value) => storage.setItem(name, JSON.stringify(value));
