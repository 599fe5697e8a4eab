import { TextInput } from 'react-native';

import { createDevice } from '../../services/device/device';
import { FakeNotifier } from '../../test/FakeNotifier';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserDataFiles } from './browserDataFiles';
import { createBrowserPhotoFiles } from './browserPhotoFiles';
import { layoutDirectionStore } from './BrowserFrame';
import { installScrollFromLeft } from './scrollFromLeft';

// A phone's multiline input grows with its text, and shows no fast refresh badge.
const PREVIEW_CSS =
  'textarea { field-sizing: content } .__expo_fast_refresh { display: none !important }';

/** Stand-ins for the services that a browser lacks. */
export async function createBrowserServices() {
  installScrollFromLeft();
  // The bottom sheet's input calls this on blur; react-native-web has only its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_CSS}</style>`);

  return {
    dataFiles: createBrowserDataFiles(),
    photoFiles: await createBrowserPhotoFiles(),
    notifier: new FakeNotifier(),
    DatePicker: BrowserDatePicker,
    device: {
      ...createDevice(),
      async setLayoutDirection(isRightToLeft) {
        const direction = isRightToLeft ? 'rtl' : 'ltr';
        document.dir = direction;
        layoutDirectionStore.setState({ direction });
      },
      setThemePreference(preference) {
        document.documentElement.style.colorScheme =
          preference === 'system' ? 'light dark' : preference;
      },
      openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    },
  };
}
