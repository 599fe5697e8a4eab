const MIN_LONG_EDGE_PX = 300;
const MAX_LONG_EDGE_PX = 1600;

export function isPhotoTooSmall({ width, height }) {
  return Math.max(width, height) < MIN_LONG_EDGE_PX;
}

/** Returns the size at which a photo is sent. A photo is never enlarged. */
export function getUploadSize({ width, height }) {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
