import { act, screen, waitFor } from '@testing-library/react-native';
import {
  refreshAccount,
  setAccount,
  signOut,
} from '../../src/features/sign-in/store/sessionActions';
import {
  buildErrorReply,
  createFakeAccountsServer,
  FIXED_ACCOUNT,
  FIXED_CODE,
} from './support/fakeAccountsServer';
import { enterSignInCode, renderApp, signIn } from './support/renderApp';

const findGuidesTab = () => screen.findByRole('tab', { name: 'Guides' });
const findWelcome = () =>
  screen.findByRole('button', { name: 'Sign in with email' });

test('signs in with the mailed code', async () => {
  await renderApp();
  await signIn();
  expect(await findGuidesTab()).toBeOnTheScreen();
});

test('accepts a pasted code that has spaces', async () => {
  await renderApp();
  await enterSignInCode(` ${FIXED_CODE.slice(0, 3)} ${FIXED_CODE.slice(3)}\n`);
  expect(await findGuidesTab()).toBeOnTheScreen();
});

test('explains an incorrect code', async () => {
  await renderApp();
  await enterSignInCode('000000');
  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('clears an incorrect code', async () => {
  await renderApp();
  await enterSignInCode('000000');
  await screen.findByText(/That code isn’t right/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('keeps the code when the server is unavailable', async () => {
  const { server } = await renderApp();
  server.handlers['POST /v1/sign-in'] = () =>
    buildErrorReply(503, 'unavailable');
  await enterSignInCode(FIXED_CODE);
  await screen.findByText(/unavailable for a moment/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(
    FIXED_CODE,
  );
});

test('ignores an account reload that started before a save', async () => {
  const staleAccount = { ...FIXED_ACCOUNT, profile: null };
  const server = createFakeAccountsServer({ account: staleAccount });
  await renderApp({ server });
  await signIn();

  server.handlers['GET /v1/me'] = jest
    .fn(() => buildErrorReply(503, 'unavailable'))
    .mockImplementationOnce(async () => {
      await setAccount(FIXED_ACCOUNT);
      return { data: { account: staleAccount } };
    });
  await act(refreshAccount);

  expect(await findGuidesTab()).toBeOnTheScreen();
});

test('resumes an unfinished onboarding', async () => {
  await renderApp({
    server: createFakeAccountsServer({
      account: { ...FIXED_ACCOUNT, profile: null },
    }),
  });
  await signIn();
  expect(
    await screen.findByRole('checkbox', { name: 'I am a woman' }),
  ).not.toBeChecked();
});

test('keeps the session after a restart without a network', async () => {
  const { device } = await renderApp();
  await signIn();
  await screen.unmountAsync();

  device.network.setHasNetwork(false);
  await renderApp({
    device,
    server: { httpAdapter: () => Promise.reject(new Error('Network Error')) },
  });
  expect(await findGuidesTab()).toBeOnTheScreen();
});

test('returns to Welcome and clears the token on a 401', async () => {
  const { device, server } = await renderApp();
  await signIn();

  server.handlers['GET /v1/me'] = () => buildErrorReply(401, 'unauthorized');
  await act(refreshAccount);

  expect(await findWelcome()).toBeOnTheScreen();
  expect(device.storage.values.has('session')).toBe(false);
});

test('revokes the token of an offline sign-out after reconnecting', async () => {
  const { device, server } = await renderApp();
  await signIn();
  const revokeToken = jest.fn(() => ({ status: 204 }));

  await act(async () => device.network.setHasNetwork(false));
  server.handlers['POST /v1/sign-out'] = () =>
    Promise.reject(new Error('Network Error'));
  await act(signOut);
  await findWelcome();
  server.handlers['POST /v1/sign-out'] = revokeToken;
  await act(async () => device.network.setHasNetwork(true));

  await waitFor(() => expect(revokeToken).toHaveBeenCalled());
  expect(revokeToken.mock.calls[0][0].headers.Authorization).toBe(
    `Bearer token-${FIXED_ACCOUNT.id}`,
  );
});
