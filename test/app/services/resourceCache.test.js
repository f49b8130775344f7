import { setServerReachable } from '../../../src/services/connectivity';
import { createResourceCache } from '../../../src/services/resourceCache';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  createDeferred,
  flushPromises,
  resetMemory,
  setUpServices,
  switchAccount,
} from '../support/services';

let cache;
let device;
let load;

/** Starts a refresh. Resolves to a function that answers its load and waits for the refresh to end. */
const startRefresh = async () => {
  const response = createDeferred();
  load.mockReturnValueOnce(response.promise);
  const refresh = cache.refresh();
  await flushPromises();
  return data => {
    response.resolve(data);
    return refresh;
  };
};

beforeEach(() => {
  device = setUpServices();
  load = jest.fn(async () => 'current');
  cache = createResourceCache({ name: 'notes', load });
});

test('shows stored data offline after a restart', async () => {
  await cache.refresh();
  resetMemory();
  setServerReachable(false);
  await cache.refresh();
  expect(cache.useEntries.getState()['']).toMatchObject({
    data: 'current',
    error: { code: 'unreachable' },
  });
});

test('keeps the data when the server fails', async () => {
  await cache.refresh();
  load.mockRejectedValue(new ServiceError({ code: 'internal', status: 500 }));
  await cache.refresh();
  expect(cache.getData()).toBe('current');
});

test.each([403, 404])('erases the data after status %i', async status => {
  await cache.refresh();
  load.mockRejectedValue(new ServiceError({ code: 'refused', status }));
  await cache.refresh();
  expect(cache.getData()).toBeUndefined();
  expect(device.storage.values.size).toBe(0);
});

describe('a response in flight', () => {
  test('is followed by one more load, however many refreshes were requested', async () => {
    const respond = await startRefresh();
    cache.refresh();
    cache.refresh();
    await respond('outdated');
    expect(load).toHaveBeenCalledTimes(2);
  });

  test('does not overwrite a local update', async () => {
    const respond = await startRefresh();
    await cache.update('', () => 'edited');
    setServerReachable(false);
    await respond('outdated');
    expect(cache.getData()).toBe('edited');
  });

  test.each([
    ['a removal', () => cache.remove()],
    ['a sign-out', () => switchAccount(null)],
    ['an account switch', () => switchAccount('bea')],
  ])('is discarded after %s', async (_description, interrupt) => {
    const respond = await startRefresh();
    await interrupt();
    await respond('outdated');
    expect(cache.getData()).toBeUndefined();
    expect(device.storage.values.size).toBe(0);
  });
});

test.each([
  ['a removal', () => cache.remove()],
  ['an account switch', () => switchAccount('bea')],
])(
  'discards a storage read in flight after %s',
  async (_description, interrupt) => {
    await cache.refresh();
    resetMemory();
    await Promise.all([cache.restore(), interrupt()]);
    expect(cache.getData()).toBeUndefined();
  },
);

test('does not mark an entry as saved if it is removed during the write', async () => {
  await cache.refresh();
  await Promise.all([cache.update('', () => 'edited'), cache.remove()]);
  expect(cache.useEntries.getState()[''].savedAt).toBeNull();
});

test('applies updateAll to entries that are only in storage', async () => {
  await cache.refresh('lisbon');
  resetMemory();
  await cache.updateAll(data => data.toUpperCase());
  expect(cache.getData('lisbon')).toBe('CURRENT');
});

test('stores nothing in the memory scope', async () => {
  const memoryCache = createResourceCache({
    name: 'codes',
    scope: 'memory',
    load,
  });
  await memoryCache.refresh();
  expect(memoryCache.getData()).toBe('current');
  expect(device.storage.values.size).toBe(0);
});
