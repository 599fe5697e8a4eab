import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 20_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

// Two decimals are about 1 km.
const roundCoordinate = (degrees) => Math.round(degrees * 100) / 100;

// expo-location has no timeout, and a phone without a signal may never report a position.
function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

async function requestPosition() {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPosition());
  return {
    status: 'located',
    position: { lat: roundCoordinate(coords.latitude), lon: roundCoordinate(coords.longitude) },
  };
}

export function createLocation() {
  return {
    /** Resolves to `{ status, position? }`, where `status` is `located`, `denied` or `failed`. */
    getApproximatePosition: () => requestPosition().catch(() => ({ status: 'failed' })),
  };
}
