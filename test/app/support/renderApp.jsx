import {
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

export const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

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
