import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteAccount } from '../../src/features/settings/store/deleteAccount';
import { refreshAccount } from '../../src/features/sign-in/store/sessionActions';
import { writeRecord } from '../../src/services/storage';
import {
  readStorage,
  renderChat,
  restartApp,
  sendText,
} from './support/chatApp';
import { buildErrorReply, LISBON } from './support/fakeAccountsServer';

const GUIDE_KEY = `device/guide/${LISBON.id}`;
const UNSENT_TEXT = 'Hotel Aurora';

const rejectToken = () => buildErrorReply(401, 'unauthorized');
const dropResponse = () => Promise.reject(new Error('Network Error'));

let app;

/** Resolves to the error of a failed deletion. */
const requestDeletion = async handler => {
  app.server.handlers['DELETE /v1/me'] = handler;
  let deletionError;
  await act(async () => {
    deletionError = await deleteAccount().catch(error => error);
  });
  return deletionError;
};

const expectEmptyStorage = () =>
  waitFor(() => expect([...app.device.storage.values.keys()]).toEqual([]));

beforeEach(async () => {
  app = await renderChat();
  app.chat.sendError = { code: 'notFound' };
  await sendText(UNSENT_TEXT);
  await screen.findByText(/^Not sent/);
  await writeRecord(GUIDE_KEY, { city: LISBON, places: [] });
});

test('erases everything on the phone', async () => {
  await requestDeletion(() => ({ status: 204 }));
  await expectEmptyStorage();
});

test('erases a truncated guide', async () => {
  app.device.storage.values.set(GUIDE_KEY, '{"formatVersion":1,"da');
  await requestDeletion(() => ({ status: 204 }));
  await expectEmptyStorage();
});

test('erases everything when the retry of a lost response gets a 401', async () => {
  const error = await requestDeletion(
    jest.fn(rejectToken).mockImplementationOnce(dropResponse),
  );
  expect(error.code).toBe('deletionUnconfirmed');
  await expectEmptyStorage();
});

test('erases everything when the 401 arrives after a restart', async () => {
  await requestDeletion(() => {
    app.server.handlers['GET /v1/me'] = rejectToken;
    return dropResponse();
  });
  await restartApp(app);
  await expectEmptyStorage();
});

test('erases the rest when the guides cannot be erased', async () => {
  const { storage } = app.device;
  const { removeMany } = storage;
  storage.removeMany = keys =>
    keys.includes(GUIDE_KEY)
      ? Promise.reject(new Error('Storage failure'))
      : removeMany(keys);
  await requestDeletion(() => ({ status: 204 }));
  expect([...storage.values.keys()]).toEqual([GUIDE_KEY]);
});

test('keeps guides and unsent items at a 401 once a deletion is known to have failed', async () => {
  await requestDeletion(() => buildErrorReply(503, 'unavailable'));
  await act(refreshAccount);

  app.server.handlers['GET /v1/me'] = rejectToken;
  await act(refreshAccount);
  await screen.findByRole('button', { name: 'Sign in with email' });

  expect(app.device.storage.values.has(GUIDE_KEY)).toBe(true);
  expect(readStorage(app.device)).toContain(UNSENT_TEXT);
});
