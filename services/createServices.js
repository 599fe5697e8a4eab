import DateTimePicker from '@react-native-community/datetimepicker';

import { createApi } from './api/createApi';
import { createDevice } from './device/device';
import { createHaptics } from './haptics/haptics';
import { createPhotoEditor } from './images/photoEditor';
import { createPhotoFiles } from './images/photoFiles';
import { createPhotoPicker } from './images/photoPicker';
import { createLocation } from './location/location';
import { createNetwork } from './network/network';
import { createNotifier } from './notifications/createNotifier';
import { createDataFiles } from './storage/dataFiles';

/** Creates the phone's services. An entry point passes any that it provides itself. */
export function createServices({
  apiBaseUrl,
  billing,
  dataFiles = createDataFiles(),
  photoFiles = createPhotoFiles(),
  notifier = createNotifier(),
  device = createDevice(),
  DatePicker = DateTimePicker,
}) {
  return {
    api: createApi({ baseUrl: apiBaseUrl, photoFiles }),
    billing,
    dataFiles,
    DatePicker,
    device,
    haptics: createHaptics(),
    location: createLocation(),
    network: createNetwork(),
    notifier,
    photoEditor: createPhotoEditor(),
    photoFiles,
    photoPicker: createPhotoPicker(),
  };
}
