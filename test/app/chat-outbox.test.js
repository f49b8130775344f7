import {
  act,
  screen,
  waitFor,
  within,
  fireEventAsync,
} from '@testing-library/react-native';
import { signOut } from '../../src/features/sign-in/store/sessionActions';
import { flushOutbox } from '../../src/services/outbox';
import { ServiceError } from '../../src/services/ServiceError';
import {
  createChatServer,
  emitEvent,
  openChatScreen,
  readStorage,
  renderChat,
  restartApp,
  sendText,
  setOnline,
} from './support/chatApp';
import { buildErrorReply, FIXED_ACCOUNT } from './support/fakeAccountsServer';
import { pressButton, signIn } from './support/renderApp';

const OTHER_ACCOUNT = {
  ...FIXED_ACCOUNT,
  id: 'account-cleo',
  email: 'cleo@example.test',
};

const waitForBodies = (chat, expectedBodies) =>
  waitFor(() =>
    expect(chat.messages.map(message => message.body)).toEqual(expectedBodies),
  );

test('keeps an offline message as sending across a restart, then delivers it once', async () => {
  const app = await renderChat();
  await setOnline(app.device, false);
  await sendText('On my way');
  await restartApp(app);
  await openChatScreen();
  expect(await screen.findByText('sending')).toBeOnTheScreen();

  await setOnline(app.device, true);
  await screen.findByText(/· Sent$/);
  expect(app.chat.messages).toMatchObject([{ body: 'On my way' }]);
});

test('uploads the stored copy of a queued photo after a restart', async () => {
  const app = await renderChat();
  await setOnline(app.device, false);
  await pressButton('Add a photo');
  await pressButton('Send');
  await restartApp(app);
  await setOnline(app.device, true);

  await waitFor(() =>
    expect(app.chat.messages).toMatchObject([{ imageUrl: expect.any(String) }]),
  );
  expect(app.device.files.toFormPart).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///documents/copy.jpg' }),
  );
});

test('shows a message once when its acknowledgement is lost', async () => {
  const { chat } = await renderChat();
  const { sendMessage } = chat;
  jest.spyOn(chat, 'sendMessage').mockImplementationOnce(async message => {
    await sendMessage(message);
    throw new ServiceError({ code: 'unreachable' });
  });
  await sendText('On my way');
  await act(flushOutbox);

  expect(chat.sendMessage).toHaveBeenCalledTimes(2);
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('holds the queue in order while the rate limit applies', async () => {
  const { chat } = await renderChat();
  chat.sendError = { code: 'rateLimited' };
  await sendText('First');
  await sendText('Second');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  chat.sendError = null;
  await act(flushOutbox);
  await waitForBodies(chat, ['First', 'Second']);
});

describe('a failed message', () => {
  const sendRefusedPhoto = async () => {
    const app = await renderChat();
    app.server.handlers['POST /v1/media'] = () =>
      buildErrorReply(500, 'internal');
    await pressButton('Add a photo');
    await sendText('The view');
    await screen.findByText(/^Not sent/);
    return app;
  };

  test('is not sent without its photo', async () => {
    const { chat } = await sendRefusedPhoto();
    expect(chat.messages).toEqual([]);
  });

  test('is sent by Retry', async () => {
    const { chat, server } = await sendRefusedPhoto();
    server.handlers['POST /v1/media'] = () => ({ data: {} });
    await pressButton('Retry');
    await screen.findByText(/· Sent$/);
    expect(chat.messages).toMatchObject([
      { body: 'The view', imageUrl: expect.any(String) },
    ]);
  });

  test('is removed with its photo by Discard, after a confirmation', async () => {
    const { device } = await sendRefusedPhoto();
    await pressButton('Discard');
    const dialog = within(
      await screen.findByLabelText('Discard this message?'),
    );
    await fireEventAsync.press(dialog.getByRole('button', { name: 'Discard' }));

    await waitFor(() => expect(device.files.remove).toHaveBeenCalled());
    expect(screen.queryByText('The view')).toBeNull();
  });

  test('shows the reason that the server gave', async () => {
    const { chat } = await renderChat();
    chat.sendError = { code: 'notFound' };
    await sendText('Hello');
    expect(
      await screen.findByText('Not sent. This is no longer available.'),
    ).toBeOnTheScreen();
  });
});

describe('a photo whose upload alone is cut off', () => {
  const sendInterruptedPhoto = async () => {
    const app = await renderChat();
    app.server.handlers['POST /v1/media'] = () => {
      throw new Error('Connection reset');
    };
    await pressButton('Add a photo');
    await sendText('The view');
    await screen.findByText(/^Not sent. The photo didn’t upload/);
    return app;
  };

  test('does not hold back the next message', async () => {
    const { chat } = await sendInterruptedPhoto();
    await sendText('See you at six');
    await waitForBodies(chat, ['See you at six']);
  });

  test('is delivered once by Retry', async () => {
    const { chat, server } = await sendInterruptedPhoto();
    server.handlers['POST /v1/media'] = () => ({ data: {} });
    await pressButton('Retry');
    await screen.findByText(/· Sent$/);
    expect(chat.messages).toMatchObject([
      { body: 'The view', imageUrl: expect.any(String) },
    ]);
  });
});

describe('a queued message when the session ends', () => {
  const queuePrivateMessage = async () => {
    const app = await renderChat();
    app.chat.sendError = { code: 'unavailable' };
    await sendText('I am at Hotel Aurora');
    await screen.findByText('sending');
    return app;
  };

  const revokeSession = ({ chat, server }) => {
    server.handlers['GET /v1/me'] = () => buildErrorReply(401, 'unauthorized');
    return emitEvent(chat, 'refused');
  };

  const signInAs = async ({ chat, server }, account) => {
    await screen.findByRole('button', { name: 'Sign in with email' });
    chat.sendError = null;
    Object.assign(server.handlers, createChatServer(chat, account).handlers);
    await signIn(account.email);
    await openChatScreen();
  };

  test('is erased from the phone by a sign-out', async () => {
    const { device } = await queuePrivateMessage();
    await act(signOut);
    expect(readStorage(device)).not.toContain('Hotel Aurora');
  });

  test('is sent when the same account signs in after a 401', async () => {
    const app = await queuePrivateMessage();
    await revokeSession(app);
    await signInAs(app, FIXED_ACCOUNT);
    await screen.findByText(/· Sent$/);
    expect(app.chat.messages).toMatchObject([
      { senderId: FIXED_ACCOUNT.id, body: 'I am at Hotel Aurora' },
    ]);
  });

  test.each([
    ['a sign-out', () => act(signOut)],
    ['a 401', revokeSession],
  ])(
    'is neither shown to nor sent as another account after %s',
    async (_description, endSession) => {
      const app = await queuePrivateMessage();
      await endSession(app);
      await signInAs(app, OTHER_ACCOUNT);
      await sendText('Hello from Cleo');

      await waitForBodies(app.chat, ['Hello from Cleo']);
      expect(screen.queryByText(/Hotel Aurora/)).toBeNull();
    },
  );
});
