import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  buildErrorReply,
  createFakeAccountsServer,
  LISBON,
} from './support/fakeAccountsServer';
import { createFakeDevice } from './support/fakeDevice';
import { pressButton, renderApp, signIn } from './support/renderApp';

const EXPIRES_AT = '2100-01-01T00:00:00.000Z';
const DEAL_URL = 'https://example.com/sail';
const DEAL = {
  id: '00000000-0000-4000-8000-00000000dea1',
  cityId: LISBON.id,
  title: 'Sunset sail',
  provider: 'Sample Tours',
  discountText: '20% off',
  validUntil: '2099-12-31',
  expiresAt: EXPIRES_AT,
};
const REDEEM_ROUTE = `PUT /v1/redemptions/${DEAL.id}`;

const openDealsTab = async () =>
  fireEventAsync.press(await screen.findByRole('tab', { name: 'Deals' }));

const renderDeals = async ({ code = 'SAIL20' } = {}) => {
  const redemption = {
    dealId: DEAL.id,
    code,
    url: DEAL_URL,
    expiresAt: EXPIRES_AT,
  };
  const redemptions = [];
  const app = await renderApp({
    device: createFakeDevice({ links: { openUrl: jest.fn() } }),
    server: createFakeAccountsServer({
      handlers: {
        'GET /v1/deals': () => ({
          data: {
            cities: [LISBON],
            deals: [{ ...DEAL, hasCode: code !== null }],
          },
        }),
        'GET /v1/redemptions': () => ({ data: { redemptions } }),
        [REDEEM_ROUTE]: () => {
          redemptions.push(redemption);
          return { data: { redemption } };
        },
      },
    }),
  });
  await signIn();
  await openDealsTab();
  return app;
};

const readStoredText = device => [...device.storage.values.values()].join();

const revealCode = async device => {
  await pressButton('Reveal code');
  await waitFor(() => expect(readStoredText(device)).toContain('SAIL20'));
};

afterEach(() => jest.restoreAllMocks());

test('revealing a code does not open its link', async () => {
  const { device } = await renderDeals();
  await revealCode(device);
  expect(device.links.openUrl).not.toHaveBeenCalled();
});

test('a revealed deal offers its link', async () => {
  const { device } = await renderDeals();
  await revealCode(device);
  await pressButton('Book at example.com');
  expect(device.links.openUrl).toHaveBeenCalledWith(DEAL_URL);
});

test('a deal without a code opens its link', async () => {
  const { device } = await renderDeals({ code: null });
  await pressButton('Open deal link');
  await waitFor(() =>
    expect(device.links.openUrl).toHaveBeenCalledWith(DEAL_URL),
  );
});

test('a first reveal is disabled offline', async () => {
  const { device } = await renderDeals();
  await screen.findByText(DEAL.title);
  await act(async () => device.network.setHasNetwork(false));
  expect(screen.getByRole('button', { name: 'Reveal code' })).toBeDisabled();
});

test('a deal that the server no longer has leaves the list on reveal', async () => {
  const { server } = await renderDeals();
  await screen.findByText(DEAL.title);
  server.handlers[REDEEM_ROUTE] = () => buildErrorReply(404, 'notFound');
  server.handlers['GET /v1/deals'] = () => ({
    data: { cities: [], deals: [] },
  });

  await pressButton('Reveal code');

  expect(await screen.findByText('No deals right now')).toBeOnTheScreen();
});

test('a stored code is erased at its expiry instant, also offline', async () => {
  const { device, server } = await renderDeals();
  await revealCode(device);
  await screen.unmountAsync();

  device.network.setHasNetwork(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(EXPIRES_AT));
  await renderApp({ device, server });

  await waitFor(() => expect(readStoredText(device)).not.toContain('SAIL20'));
});
