import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { createDevice } from './device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

async function launchLeftToRight() {
  const device = createDevice();
  await device.setLayoutDirection(false);
  return device;
}

beforeEach(() => jest.clearAllMocks());

it('forces the right-to-left layout for a right-to-left language', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await createDevice().setLayoutDirection(true);

  expect(forceRTL).toHaveBeenCalledWith(true);
});

it('reloads when the user changes the layout direction', async () => {
  const device = await launchLeftToRight();

  await device.setLayoutDirection(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload for another language of the same direction', async () => {
  const device = await launchLeftToRight();

  await device.setLayoutDirection(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload at launch', async () => {
  await createDevice().setLayoutDirection(true);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
