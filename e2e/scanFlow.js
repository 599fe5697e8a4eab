import { choosePhoto, expect, press } from './support/app';
import { createLawnPhoto } from './support/photos';

/** From the scan picker, opens the crop screen with a drawn lawn photo. */
export async function openCapture(page, scannerName, photoOptions) {
  const photo = await createLawnPhoto(page, photoOptions);
  await press(page, scannerName);
  await choosePhoto(page, photo);
  await expect(page.getByRole('slider', { name: 'Top left corner' })).toBeVisible();
}

/** From the scan picker, scans a drawn lawn photo and waits for the result. */
export async function scanPhoto(page, scannerName, photoOptions) {
  await openCapture(page, scannerName, photoOptions);
  await press(page, 'Analyse photo');
  await expect(page.getByRole('button', { name: 'Ask assistant about this' })).toBeVisible();
}

/** Drags from the middle of `locator` by `{ x, y }` pixels. */
export async function dragBy(page, locator, offset) {
  // Hovering waits for the screen's transition to end.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 12 });
  await page.mouse.up();
}

/** Resolves to the `{ width, height }` of each photo that the browser preview has stored. */
export function listStoredPhotoSizes(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    const blobs = await getResult(database.transaction('keyval').objectStore('keyval').getAll());
    const bitmaps = await Promise.all(blobs.map((blob) => createImageBitmap(blob)));
    return bitmaps.map(({ width, height }) => ({ width, height }));
  });
}
