import { setServerReachable } from '../../../src/services/connectivity';
import { setRuntime } from '../../../src/services/runtime';
import { useSession } from '../../../src/services/session';
import { createFakeDevice } from './fakeDevice';

export const ACCOUNT_ID = 'ana';

/** A null `accountId` signs out. */
export const switchAccount = accountId =>
  useSession.setState({ account: accountId && { id: accountId } });

/** Drops the account's in-memory state and keeps its storage, as a restart does. */
export const resetMemory = () => {
  switchAccount(null);
  switchAccount(ACCOUNT_ID);
};

/** Signs in on a new fake device, without rendering the app. Returns the device. */
export const setUpServices = () => {
  const device = createFakeDevice();
  setRuntime({ device, services: {} });
  setServerReachable(true);
  resetMemory();
  return device;
};

export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
};

export const flushPromises = () => new Promise(setImmediate);
