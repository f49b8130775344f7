import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  CONNECTION,
  emitEvent,
  MESSAGES_ROUTE,
  readStorage,
  renderChat,
  sendText,
  setOnline,
  storeIncomingMessage,
  typeText,
} from './support/chatApp';
import { buildErrorReply } from './support/fakeAccountsServer';
import { pressButton } from './support/renderApp';

const PRIVATE_TEXT = 'Hotel Aurora';
const CONNECTION_ROUTE = `GET /v1/connections/${CONNECTION.id}`;

const closeChatOnServer = server => {
  const connection = { id: CONNECTION.id, state: 'unavailable' };
  Object.assign(server.handlers, {
    [MESSAGES_ROUTE]: () => buildErrorReply(404, 'notFound'),
    [CONNECTION_ROUTE]: () => ({ data: { connection } }),
    'GET /v1/connections': () => ({
      data: { items: [connection], nextCursor: null },
    }),
  });
};

const emitConnectionChange = chat =>
  emitEvent(chat, 'connections:changed', { connectionId: CONNECTION.id });

const receiveMessage = ({ chat }) =>
  emitEvent(chat, 'message:new', storeIncomingMessage(chat, PRIVATE_TEXT));

const typeDraft = () => typeText(PRIVATE_TEXT);

const sendRefusedMessage = async ({ chat }) => {
  chat.sendError = { code: 'notFound' };
  await sendText(PRIVATE_TEXT);
  await screen.findByText(/^Not sent/);
};

const loadPreview = ({ chat, server }) => {
  const connection = { ...CONNECTION, lastMessage: { preview: PRIVATE_TEXT } };
  server.handlers[CONNECTION_ROUTE] = () => ({ data: { connection } });
  return emitConnectionChange(chat);
};

const expectErasure = device =>
  waitFor(() => expect(readStorage(device)).not.toContain(PRIVATE_TEXT));

describe.each([
  ['a received message', receiveMessage],
  ['the draft', typeDraft],
  ['a failed message', sendRefusedMessage],
  ['the last-message preview', loadPreview],
])('%s of a closed chat', (_description, storeContent) => {
  const renderStoredChat = async () => {
    const app = await renderChat();
    await storeContent(app);
    await waitFor(() =>
      expect(readStorage(app.device)).toContain(PRIVATE_TEXT),
    );
    return app;
  };

  test('is erased while the chat is open', async () => {
    const { chat, device, server } = await renderStoredChat();
    closeChatOnServer(server);
    await emitConnectionChange(chat);
    await screen.findByText('This chat is no longer available');
    await expectErasure(device);
  });

  test('is erased while another tab is open', async () => {
    const { chat, device, server } = await renderStoredChat();
    await pressButton('Back');
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Guides' }));
    closeChatOnServer(server);
    await emitConnectionChange(chat);
    await expectErasure(device);
  });

  test('is erased if the chat closed while she was offline', async () => {
    const { device, server } = await renderStoredChat();
    await pressButton('Back');
    await setOnline(device, false);
    closeChatOnServer(server);
    await setOnline(device, true);
    await expectErasure(device);
  });
});

test('erases the downloaded photos when the chat closes', async () => {
  const { chat, device, server } = await renderChat();
  closeChatOnServer(server);
  await emitConnectionChange(chat);
  await screen.findByText('This chat is no longer available');
  expect(device.imageCache.clearDownloads).toHaveBeenCalledTimes(1);
});

test('keeps the downloaded photos while the chat is open', async () => {
  const { chat, device } = await renderChat();
  await receiveMessage({ chat });
  await emitConnectionChange(chat);
  expect(device.imageCache.clearDownloads).not.toHaveBeenCalled();
});

test('does not store the text that she is typing when the chat closes', async () => {
  const { chat, device, server } = await renderChat();
  closeChatOnServer(server);
  await typeDraft();
  await emitConnectionChange(chat);
  await screen.findByText('This chat is no longer available');
  await expectErasure(device);
});
