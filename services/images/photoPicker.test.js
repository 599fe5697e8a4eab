import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const { pickPhoto, getPendingPhoto } = createPhotoPicker();

const PHOTO = { uri: 'file:///cache/picked.jpg', width: 4000, height: 3000 };
const PICKED_RESULT = { canceled: false, assets: [{ ...PHOTO, fileName: 'IMG_1.jpg' }] };

beforeEach(() => jest.clearAllMocks());

it('takes a photo once the camera is allowed', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  expect(await pickPhoto('camera')).toEqual({ status: 'picked', photo: PHOTO });
});

it('opens no camera when permission is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('opens the library without asking for a permission', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await pickPhoto('library')).toEqual({ status: 'picked', photo: PHOTO });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it.each([
  ['the photo', PICKED_RESULT, PHOTO],
  ['null without a result', null, null],
  ['null for an error', { code: 'ERR_CAMERA', message: 'Camera failed' }, null],
])("gives %s after Android's activity was destroyed", async (_title, pendingResult, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await getPendingPhoto()).toEqual(expected);
});
