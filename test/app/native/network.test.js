import { NativeModules } from 'react-native';

/** Runs NetInfo's own JavaScript over a native module that reports `state`. */
const readHasNetwork = async state => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  const { network } = require('../../../src/native/network');
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  await require('@react-native-community/netinfo').refresh();
  unsubscribe();
  return listener.mock.lastCall[0];
};

beforeAll(() => {
  NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', async (isConnected, expectedValue) => {
  expect(await readHasNetwork({ isConnected })).toBe(expectedValue);
});

test('makes no reachability request', async () => {
  await readHasNetwork({ isConnected: true });
  expect(fetch).not.toHaveBeenCalled();
});
