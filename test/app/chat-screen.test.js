import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { MAX_MESSAGE_LENGTH } from '../../common/schemas/chat';
import {
  CONNECTION,
  emitEvent,
  openChatScreen,
  PARTNER,
  readStorage,
  renderChat,
  restartApp,
  sendText,
  setOnline,
  storeIncomingMessage,
  typeText,
} from './support/chatApp';
import { pressButton } from './support/renderApp';

const receiveText = async (chat, body) => {
  await emitEvent(chat, 'message:new', storeIncomingMessage(chat, body));
};

test('joins the room of the open chat', async () => {
  const { chat } = await renderChat();
  expect(chat.joinedRooms).toEqual([CONNECTION.id]);
});

test('shows a sent message as read after the receipt', async () => {
  const { chat } = await renderChat();
  await sendText('Hello');
  await screen.findByText(/· Sent$/);
  await emitEvent(chat, 'message:read', {
    connectionId: CONNECTION.id,
    readerId: PARTNER.id,
    sequenceNo: 1,
  });
  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

test('marks a message as read while the chat is open', async () => {
  const { chat } = await renderChat();
  await receiveText(chat, 'Hello');
  await waitFor(() =>
    expect(chat.readReceipts).toMatchObject([{ sequenceNo: 1 }]),
  );
});

test('does not mark a message as read while another screen covers the chat', async () => {
  const { chat, device } = await renderChat();
  await pressButton('View Bea’s profile');
  await receiveText(chat, 'Are you there?');
  await waitFor(() => expect(readStorage(device)).toContain('Are you there?'));
  expect(chat.readReceipts).toEqual([]);
});

test('loads a message whose event was lost when the next one arrives', async () => {
  const { chat } = await renderChat();
  storeIncomingMessage(chat, 'First');
  await receiveText(chat, 'Second');
  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('catches up when the server reports lost broadcasts', async () => {
  const { chat } = await renderChat();
  storeIncomingMessage(chat, 'First');
  await emitEvent(chat, 'sync:required');
  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('stays readable after a restart without a network', async () => {
  const app = await renderChat();
  await receiveText(app.chat, 'Platform 4 at nine');
  await setOnline(app.device, false);
  await restartApp(app);
  await openChatScreen();
  expect(await screen.findByText('Platform 4 at nine')).toBeOnTheScreen();
});

test('copies a message on a long press', async () => {
  const { chat, device } = await renderChat();
  await receiveText(chat, 'Via Urbana 12');
  await fireEventAsync(await screen.findByText('Via Urbana 12'), 'longPress');
  expect(device.clipboard.copyText).toHaveBeenCalledWith('Via Urbana 12');
});

describe('the message box', () => {
  test('keeps a draft when she leaves the chat and restarts the app', async () => {
    const app = await renderChat();
    await typeText('I was thinking');
    await pressButton('Back');
    await restartApp(app);
    await openChatScreen();
    expect(await screen.findByDisplayValue('I was thinking')).toBeOnTheScreen();
  });

  test('does not send blank text', async () => {
    await renderChat();
    await typeText(' \n ');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('explains a text that is too long', async () => {
    await renderChat();
    await typeText('a'.repeat(MAX_MESSAGE_LENGTH + 1));
    expect(screen.getByText(/Use 2000 characters or fewer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the text if the phone cannot store the message', async () => {
    const { device } = await renderChat();
    device.storage.setItem = () => Promise.reject(new Error('Disk full'));
    await sendText('Hello');
    expect(await screen.findByText(/couldn’t store that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  test('does not send a photo that she removed from the preview', async () => {
    const { chat } = await renderChat();
    await pressButton('Add a photo');
    await pressButton('Remove the photo');
    await sendText('Hello');
    await waitFor(() =>
      expect(chat.messages).toMatchObject([{ imageUrl: null }]),
    );
  });
});
