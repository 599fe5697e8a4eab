import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoEditor } from './photoEditor';

const PHOTO = { uri: 'file:///cache/picked.jpg', width: 4000, height: 3000 };

/** Replaces the native context with one that tracks only the size of the decoded image. */
function mockContext(decodedSize) {
  let size = decodedSize;
  const mockTransform = (getSize) =>
    jest.fn((options) => {
      size = getSize(options);
      return context;
    });
  const context = {
    rotate: mockTransform(() => ({ width: size.height, height: size.width })),
    crop: mockTransform(({ width, height }) => ({ width, height })),
    resize: mockTransform((newSize) => newSize),
    saveImage: jest.fn(async () => ({ uri: 'file:///cache/prepared.jpg', ...size })),
    renderAsync: async () => ({ ...size, saveAsync: context.saveImage, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

const preparePhoto = (edits) => createPhotoEditor().preparePhoto(PHOTO, edits);

it('encodes a JPEG at quality 0.8 with a long edge of 1600 px', async () => {
  const context = mockContext({ width: 4000, height: 3000 });

  expect(await preparePhoto()).toMatchObject({ width: 1600, height: 1200 });
  expect(context.saveImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('never enlarges a photo', async () => {
  mockContext({ width: 800, height: 600 });

  expect(await preparePhoto()).toMatchObject({ width: 800, height: 600 });
});

it('crops by the decoded size when EXIF turns the photo', async () => {
  const context = mockContext({ width: 3000, height: 4000 });

  await preparePhoto({ crop: { left: 0, top: 0.5, right: 1, bottom: 1 } });

  expect(context.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 2000,
    width: 3000,
    height: 2000,
  });
});

it('crops after rotating', async () => {
  const context = mockContext({ width: 4000, height: 3000 });

  await preparePhoto({ rotationDegrees: 90, crop: { left: 0.5, top: 0, right: 1, bottom: 1 } });

  expect(context.crop).toHaveBeenCalledWith({
    originX: 1500,
    originY: 0,
    width: 1500,
    height: 4000,
  });
});

it('releases the native context when encoding fails', async () => {
  const context = mockContext({ width: 4000, height: 3000 });
  context.saveImage.mockRejectedValue(new Error('No space left on device'));

  await expect(preparePhoto()).rejects.toThrow('space');

  expect(context.release).toHaveBeenCalled();
});
