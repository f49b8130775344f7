import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { MESSAGE_PAGE_SIZE } from '../../../common/schemas/chat';
import {
  createFakeAccountsServer,
  FIXED_ACCOUNT,
  LISBON,
} from './fakeAccountsServer';
import { createFakeDevice } from './fakeDevice';
import { createMemoryChat } from './memoryChat';
import { pressButton, renderApp, signIn } from './renderApp';

export const PARTNER = {
  id: 'member-bea',
  displayName: 'Bea',
  photoUrl: null,
  homeCity: LISBON,
};

export const CONNECTION = {
  id: 'connection-1',
  state: 'verified',
  member: PARTNER,
  lastMessage: null,
  unreadCount: 0,
};

export const MESSAGES_ROUTE = `GET /v1/connections/${CONNECTION.id}/messages`;

const PICKED_PHOTO = {
  uri: 'file:///tmp/picked.jpg',
  type: 'image/jpeg',
  width: 400,
  height: 300,
};

/** A fake server on which `account` has one verified connection, whose history is that of `chat`. */
export const createChatServer = (chat, account = FIXED_ACCOUNT) =>
  createFakeAccountsServer({
    account,
    handlers: {
      'GET /v1/connections': () => ({
        data: { items: [CONNECTION], nextCursor: null },
      }),
      [`GET /v1/connections/${CONNECTION.id}`]: () => ({
        data: { connection: CONNECTION },
      }),
      [MESSAGES_ROUTE]: () => ({
        data: {
          messages: chat.messages.slice(-MESSAGE_PAGE_SIZE),
          readPositions: { [account.id]: 0, [PARTNER.id]: 0 },
        },
      }),
      'POST /v1/media': () => ({ data: {} }),
    },
  });

export const openChatScreen = async () => {
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Chats' }));
  await pressButton(/^Bea ·/);
  await screen.findByLabelText('Message');
};

/** Signs in and opens the chat with Bea. Returns `{ chat, device, server }`. */
export const renderChat = async () => {
  const chat = createMemoryChat();
  const server = createChatServer(chat);
  const device = createFakeDevice({
    photoPicker: { pickPhoto: async () => PICKED_PHOTO },
    clipboard: { copyText: jest.fn() },
    files: {
      persist: async photo => ({ ...photo, uri: 'file:///documents/copy.jpg' }),
      remove: jest.fn(async () => {}),
      toFormPart: jest.fn(async photo => photo.uri),
    },
  });
  await renderApp({ device, server, services: { chat } });
  await signIn();
  await openChatScreen();
  await screen.findByText('Meet in public first');
  return { chat, device, server };
};

export const restartApp = async ({ chat, device, server }) => {
  await screen.unmountAsync();
  await renderApp({ device, server, services: { chat } });
};

export const setOnline = (device, isOnline) =>
  act(async () => device.network.setHasNetwork(isOnline));

export const emitEvent = (chat, event, payload) =>
  act(async () => chat.emit(event, payload));

export const storeIncomingMessage = (chat, body) =>
  chat.storeMessage({
    connectionId: CONNECTION.id,
    senderId: PARTNER.id,
    body,
  });

export const typeText = text =>
  fireEventAsync.changeText(screen.getByLabelText('Message'), text);

export const sendText = async text => {
  await typeText(text);
  await pressButton('Send');
};

/** Everything in the phone's storage, as one string. */
export const readStorage = device => [...device.storage.values.values()].join();
