import { setServerReachable } from '../../../src/services/connectivity';
import {
  enqueueOutboxItem,
  eraseOutbox,
  flushOutbox,
  listOutboxItems,
  startOutbox,
} from '../../../src/services/outbox';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  ACCOUNT_ID,
  createDeferred,
  flushPromises,
  resetMemory,
  setUpServices,
  switchAccount,
} from '../support/services';

const PHOTO = { uri: 'file:///documents/copy.jpg' };
const SERVER_ERROR = { code: 'internal', status: 500 };

let device;
let sendError;
let sentPayloads;
let stopOutbox;

const sendNote = async ({ payload }) => {
  if (sendError) throw new ServiceError(sendError);
  sentPayloads.push(payload);
};

const enqueueNote = async (payload, options) => {
  await enqueueOutboxItem({ kind: 'note', payload, ...options });
  await flushPromises();
};

const startSending = () => {
  stopOutbox = startOutbox({ note: sendNote });
  return flushPromises();
};

const delayPhotoCopy = () => {
  const copy = createDeferred();
  device.files.persist = () => copy.promise;
  return () => copy.resolve(PHOTO);
};

beforeEach(() => {
  device = setUpServices();
  sendError = null;
  sentPayloads = [];
  return startSending();
});

afterEach(() => stopOutbox());

test('removes a sent item from storage', async () => {
  await enqueueNote('first');
  expect(sentPayloads).toEqual(['first']);
  expect(device.storage.values.size).toBe(0);
});

test('sends offline items in order after a reconnect', async () => {
  setServerReachable(false);
  await enqueueNote('first');
  await enqueueNote('second');
  expect(sentPayloads).toEqual([]);

  setServerReachable(true);
  await flushPromises();
  expect(sentPayloads).toEqual(['first', 'second']);
});

test('keeps a text behind a photo that is still being copied', async () => {
  const finishCopy = delayPhotoCopy();
  const writes = [
    enqueueNote('photo', { photos: { image: PHOTO } }),
    enqueueNote('text'),
  ];
  await flushPromises();
  finishCopy();
  await Promise.all(writes);
  expect(sentPayloads).toEqual(['photo', 'text']);
});

test('erases an item whose photo is still being copied at sign-out', async () => {
  const finishCopy = delayPhotoCopy();
  const write = enqueueNote('photo', { photos: { image: PHOTO } });
  switchAccount(null);
  const erasure = eraseOutbox(ACCOUNT_ID);
  await flushPromises();
  finishCopy();
  await Promise.all([write, erasure]);
  expect(device.storage.values.size).toBe(0);
});

test('removes the copied photo of an item that cannot be stored', async () => {
  device.storage.setItem = () => Promise.reject(new Error('Disk full'));
  device.files.remove = jest.fn();
  await expect(
    enqueueNote('photo', { photos: { image: PHOTO } }),
  ).rejects.toMatchObject({ code: 'storageFull' });
  expect(device.files.remove).toHaveBeenCalledWith(PHOTO);
});

describe('an item without a manual retry', () => {
  test.each([
    SERVER_ERROR,
    { code: 'unavailable', status: 503 },
    { code: 'rateLimited', status: 429 },
  ])('is sent again, in order, after status $status', async error => {
    sendError = error;
    await enqueueNote('save');
    await enqueueNote('unsave');
    sendError = null;
    await flushOutbox();
    expect(sentPayloads).toEqual(['save', 'unsave']);
  });

  test('is dropped if the server refuses the request', async () => {
    sendError = { code: 'notFound', status: 404 };
    await enqueueNote('save');
    expect(device.storage.values.size).toBe(0);
  });
});

test('keeps a failed item with a manual retry as failed across a restart', async () => {
  sendError = SERVER_ERROR;
  await enqueueNote('message', { hasManualRetry: true });
  sendError = null;
  stopOutbox();
  resetMemory();
  await startSending();
  expect(listOutboxItems('note')).toMatchObject([
    { payload: 'message', status: 'failed', error: { code: 'internal' } },
  ]);
});
