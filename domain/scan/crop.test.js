import * as fc from 'fast-check';

import { CORNER_EDGES, fitBox, FULL_CROP, getCropPixels, moveCropHandle, rotateCrop } from './crop';

const MIN_SIZE = { width: 0.125, height: 0.125 };
const CROP = { left: 0.25, top: 0.125, right: 0.75, bottom: 0.5 };

const moveHandle = (crop, handle, offset) =>
  moveCropHandle(crop, { handle, offset, minSize: MIN_SIZE });

it('moves only the two edges of a dragged corner', () => {
  const crop = moveHandle(FULL_CROP, 'topRight', { x: -0.25, y: 0.5 });

  expect(crop).toEqual({ left: 0, top: 0.5, right: 0.75, bottom: 1 });
});

it('stops a corner at the minimum size', () => {
  const crop = moveHandle(CROP, 'topLeft', { x: 1, y: 1 });

  expect(crop).toEqual({ ...CROP, left: 0.625, top: 0.375 });
});

it('keeps the size of a frame that is dragged against an edge', () => {
  const crop = moveHandle(CROP, 'frame', { x: 1, y: -1 });

  expect(crop).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.375 });
});

it('frames the same pixels after a clockwise turn', () => {
  expect(rotateCrop(CROP)).toEqual({ left: 0.5, top: 0.25, right: 0.875, bottom: 0.75 });
});

it('converts a crop to whole pixels', () => {
  const pixels = getCropPixels(CROP, { width: 4001, height: 3000 });

  expect(pixels).toEqual({ originX: 1000, originY: 375, width: 2001, height: 1125 });
});

it('centres a photo in the padded container', () => {
  const box = fitBox({ width: 4000, height: 3000 }, { width: 440, height: 500 }, 20);

  expect(box).toEqual({ x: 20, y: 100, width: 400, height: 300 });
});

it('keeps the crop inside the photo after any moves and turns', () => {
  const ratio = fc.double({ min: -2, max: 2, noNaN: true });
  const move = fc.record({
    handle: fc.constantFrom('frame', ...Object.keys(CORNER_EDGES)),
    offset: fc.record({ x: ratio, y: ratio }),
  });
  const edgePx = fc.integer({ min: 1, max: 8000 });

  fc.assert(
    fc.property(fc.array(move), edgePx, edgePx, (moves, width, height) => {
      const crop = moves.reduce(
        (current, { handle, offset }) => rotateCrop(moveHandle(current, handle, offset)),
        FULL_CROP,
      );
      const pixels = getCropPixels(crop, { width, height });

      expect(Math.min(pixels.originX, pixels.originY)).toBeGreaterThanOrEqual(0);
      expect(Math.min(pixels.width, pixels.height)).toBeGreaterThan(0);
      expect(pixels.originX + pixels.width).toBeLessThanOrEqual(width);
      expect(pixels.originY + pixels.height).toBeLessThanOrEqual(height);
    }),
    { seed: 1 },
  );
});
