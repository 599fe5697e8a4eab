import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from './network';

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports a connection state of %s as online: %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('reads the connection again on return to the foreground', () => {
  createNetwork();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
