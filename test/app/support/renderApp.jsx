import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { App } from '../../../App';
import { createServices } from '../../../src/services/createServices';
import {
  createFakeAccountsServer,
  FIXED_ACCOUNT,
  FIXED_CODE,
} from './fakeAccountsServer';
import { createFakeDevice } from './fakeDevice';
import { createMemoryChat } from './memoryChat';

/** Renders the whole app. Pass the `device` of an earlier render to simulate a restart. */
export const renderApp = async ({
  device = createFakeDevice(),
  server = createFakeAccountsServer(),
  services: serviceOverrides,
} = {}) => {
  const services = {
    ...createServices({
      baseUrl: 'http://127.0.0.1',
      device,
      httpAdapter: server.httpAdapter,
    }),
    chat: createMemoryChat(),
    ...serviceOverrides,
  };
  await renderAsync(<App device={device} services={services} />);
  return { device, server, services };
};

/** Does not await the press handler, which can be waiting for a dialog. */
export const pressButton = async name => {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
};

export const enterSignInCode = async (code, email = FIXED_ACCOUNT.email) => {
  await pressButton('Sign in with email');
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Six-digit code'),
    code,
  );
};

export const signIn = email => enterSignInCode(FIXED_CODE, email);
