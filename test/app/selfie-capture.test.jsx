import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { ServiceError } from '../../src/services/ServiceError';
import { createFakeAccountsServer, LISBON } from './support/fakeAccountsServer';
import { createFakeDevice } from './support/fakeDevice';
import { pressButton, renderApp, signIn } from './support/renderApp';

const PHOTO = {
  uri: 'file:///cache/selfie.jpg',
  type: 'image/jpeg',
  width: 960,
  height: 1280,
};
const CONNECTION_ID = '00000000-0000-4000-8000-0000000000c0';

const createGateServer = () => {
  let stage = 'capture';
  const buildConnection = () => ({
    id: CONNECTION_ID,
    state: 'selfiePending',
    activeAt: '2026-06-01T10:00:00Z',
    member: { id: 'bea', displayName: 'Bea', photoUrl: null, homeCity: LISBON },
    gate: { stage, hasOtherSelfie: false },
  });
  return createFakeAccountsServer({
    handlers: {
      'GET /v1/connections': () => ({
        data: { items: [buildConnection()], nextCursor: null },
      }),
      [`GET /v1/connections/${CONNECTION_ID}`]: () => ({
        data: { connection: buildConnection() },
      }),
      [`PUT /v1/connections/${CONNECTION_ID}/selfie`]: () => {
        stage = 'awaitingSelfie';
        return { data: { connection: buildConnection() } };
      },
    },
  });
};

let capturePhoto;
let removeFile;
let uploadImage;

const Viewfinder = ({ ref, onReady }) => {
  useImperativeHandle(ref, () => ({ capturePhoto }));
  useEffect(() => onReady(), [onReady]);
  return <View testID="viewfinder" />;
};

beforeEach(async () => {
  const device = createFakeDevice({
    camera: { requestPermission: async () => 'granted', Viewfinder },
  });
  capturePhoto = jest.fn(async () => PHOTO);
  removeFile = jest.spyOn(device.files, 'remove');
  uploadImage = jest.fn(async (_photo, { id }) => ({ id }));
  await renderApp({
    device,
    server: createGateServer(),
    services: { media: { uploadImage } },
  });
  await signIn();
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Chats' }));
  await pressButton(/^Bea · /);
});

describe('the captured file', () => {
  test.each(['Send selfie', 'Retake', 'Back'])(
    'is removed after %s',
    async buttonName => {
      await pressButton('Take selfie');
      await screen.findByLabelText('Your selfie');
      expect(removeFile).not.toHaveBeenCalled();
      await pressButton(buttonName);
      expect(removeFile.mock.calls).toEqual([[PHOTO]]);
    },
  );

  test('is removed if the capture ends after she left', async () => {
    let finishCapture;
    capturePhoto.mockReturnValue(
      new Promise(resolve => {
        finishCapture = resolve;
      }),
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Take selfie' }));
    await pressButton('Back');
    await act(async () => finishCapture(PHOTO));
    expect(removeFile.mock.calls).toEqual([[PHOTO]]);
  });
});

test('a retry uploads the same photo under the same id', async () => {
  uploadImage.mockRejectedValueOnce(new ServiceError({ code: 'unavailable' }));
  await pressButton('Take selfie');
  await pressButton('Send selfie');
  await pressButton('Retry');
  const [firstCall, secondCall] = uploadImage.mock.calls;
  expect(firstCall).toEqual([
    PHOTO,
    { kind: 'selfie', id: expect.any(String) },
  ]);
  expect(secondCall).toEqual(firstCall);
});

test('a failed capture is explained', async () => {
  capturePhoto.mockRejectedValueOnce(new Error('Capture session interrupted'));
  await pressButton('Take selfie');
  expect(await screen.findByText('The camera didn’t work')).toBeOnTheScreen();
});

test('the camera stops under another screen', async () => {
  await screen.findByTestId('viewfinder');
  await pressButton(/Add a profile photo/);
  expect(
    screen.queryByTestId('viewfinder', { includeHiddenElements: true }),
  ).toBeNull();
});
