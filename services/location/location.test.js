import * as Location from 'expo-location';

import { createLocation } from './location';

jest.mock('expo-location');

const EXACT_POSITION = { coords: { latitude: 51.501364, longitude: -0.14189 } };
const LOCATED = { status: 'located', position: { lat: 51.5, lon: -0.14 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(EXACT_POSITION);
});

it('rounds the position to two decimals', async () => {
  expect(await createLocation().getApproximatePosition()).toEqual(LOCATED);
});

it('asks the system for low accuracy only', async () => {
  await createLocation().getApproximatePosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
  });
});

it('uses a recent position without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(EXACT_POSITION);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await createLocation().getApproximatePosition()).toEqual(LOCATED);
});

it('reports a refused permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createLocation().getApproximatePosition()).toEqual({ status: 'denied' });
});

it('fails when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled.'));

  expect(await createLocation().getApproximatePosition()).toEqual({ status: 'failed' });
});

it('fails when no position arrives within 20 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = createLocation().getApproximatePosition();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ status: 'failed' });
});
