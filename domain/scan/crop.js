/**
 * A crop is `{ left, top, right, bottom }`, each a ratio (0–1) of the rotated photo's width or
 * height. The edges are physical: they do not swap in a right-to-left layout.
 */
export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };

/** The horizontal and the vertical edge that each corner moves. */
export const CORNER_EDGES = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
};

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function moveFrame({ left, top, right, bottom }, offset) {
  const x = clamp(offset.x, -left, 1 - right);
  const y = clamp(offset.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

function moveCorner(crop, corner, offset, minSize) {
  const { left, top, right, bottom } = crop;
  // A crop that is already under `minSize` can grow, and is never forced to.
  const minWidth = Math.min(minSize.width, right - left);
  const minHeight = Math.min(minSize.height, bottom - top);
  const movedEdges = {
    left: clamp(left + offset.x, 0, right - minWidth),
    top: clamp(top + offset.y, 0, bottom - minHeight),
    right: clamp(right + offset.x, left + minWidth, 1),
    bottom: clamp(bottom + offset.y, top + minHeight, 1),
  };
  const [xEdge, yEdge] = CORNER_EDGES[corner];
  return { ...crop, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

/**
 * Moves `handle` (`frame` or a corner) by `offset` (`{ x, y }`), keeping the crop inside the photo.
 * `offset` and `minSize` are ratios.
 */
export function moveCropHandle(crop, { handle, offset, minSize }) {
  return handle === 'frame' ? moveFrame(crop, offset) : moveCorner(crop, handle, offset, minSize);
}

/** Returns the crop that frames the same pixels after the photo turns 90° clockwise. */
export function rotateCrop({ left, top, right, bottom }) {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

export function getRotatedSize({ width, height }, rotationDegrees) {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the crop in whole pixels of an image of this size: at least one, and inside it. */
export function getCropPixels(crop, { width, height }) {
  const originX = clamp(Math.round(crop.left * width), 0, width - 1);
  const originY = clamp(Math.round(crop.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(crop.right * width), originX + 1, width) - originX,
    height: clamp(Math.round(crop.bottom * height), originY + 1, height) - originY,
  };
}

/** Returns the largest box `{ x, y, width, height }` of `size`'s shape, centred in `container`. */
export function fitBox(size, container, padding) {
  const scale = Math.min(
    (container.width - 2 * padding) / size.width,
    (container.height - 2 * padding) / size.height,
  );
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

/** Returns the part of `photoBox` that the crop covers. */
export function getCropBox({ left, top, right, bottom }, photoBox) {
  return {
    x: photoBox.x + left * photoBox.width,
    y: photoBox.y + top * photoBox.height,
    width: (right - left) * photoBox.width,
    height: (bottom - top) * photoBox.height,
  };
}
