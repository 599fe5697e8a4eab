import * as ImagePicker from 'expo-image-picker';

// `allowsEditing` stays off: its crop is always square on iOS.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function getPickedPhoto(pickerResult) {
  const asset = pickerResult?.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export function createPhotoPicker() {
  return {
    /**
     * `source` is `camera` or `library`. Resolves to `{ status, photo? }`, where `status` is
     * `picked`, `cancelled` or `denied`. The system's library picker needs no permission.
     */
    async pickPhoto(source) {
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const photo = getPickedPhoto(await launchPicker(PICKER_OPTIONS));
      return photo ? { status: 'picked', photo } : { status: 'cancelled' };
    },

    /** Resolves to the photo that was taken while Android had destroyed the activity, or null. */
    getPendingPhoto: async () => getPickedPhoto(await ImagePicker.getPendingResultAsync()),
  };
}
