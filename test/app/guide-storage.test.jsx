import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  buildErrorReply,
  createFakeAccountsServer,
  LISBON,
} from './support/fakeAccountsServer';
import { pressButton, renderApp, signIn } from './support/renderApp';

const SEOUL = {
  ...LISBON,
  id: '00000000-0000-4000-8000-00000000c172',
  name: 'Seoul',
};
const LISBON_ROUTE = `GET /v1/guides/${LISBON.id}`;
const LISBON_KEY = `device/guide/${LISBON.id}`;

const buildGuide = (city, placeName) => ({
  version: placeName,
  city: { ...city, introduction: '' },
  utcOffsets: [[0, 0]],
  places: [
    {
      id: placeName,
      section: 'neighborhood',
      category: 'historic',
      name: placeName,
      address: 'Center',
      tip: 'Walk.',
      tags: [],
    },
  ],
});

const createGuideServer = handlers =>
  createFakeAccountsServer({
    handlers: {
      'GET /v1/guides': () => ({
        data: {
          cities: [LISBON, SEOUL].map(city => ({
            ...city,
            placeCount: 1,
            nameKeys: [],
          })),
        },
      }),
      [LISBON_ROUTE]: () => ({ data: buildGuide(LISBON, 'Alfama') }),
      [`GET /v1/guides/${SEOUL.id}`]: () => ({
        data: buildGuide(SEOUL, 'Insadong'),
      }),
      ...handlers,
    },
  });

const openGuide = async cityName => {
  await fireEventAsync.press(
    await screen.findByRole('tab', { name: 'Guides' }),
  );
  await pressButton(`Open the ${cityName} guide`);
};

let device;

const restartApp = async handlers => {
  await screen.unmountAsync();
  return renderApp({ device, server: createGuideServer(handlers) });
};

beforeEach(async () => {
  ({ device } = await renderApp({ server: createGuideServer() }));
  await signIn();
  await openGuide('Lisbon');
  await pressButton('Back');
});

test('a stored guide opens without waiting for the network', async () => {
  await restartApp({ [LISBON_ROUTE]: () => new Promise(() => {}) });
  await openGuide('Lisbon');
  expect(await screen.findByText('Alfama')).toBeOnTheScreen();
});

test('a refresh sends the stored version', async () => {
  const { server } = await restartApp({
    [LISBON_ROUTE]: () => ({ status: 304 }),
  });
  await openGuide('Lisbon');
  expect(
    server.requests.find(request => request.route === LISBON_ROUTE).headers[
      'If-None-Match'
    ],
  ).toBe('W/"Alfama"');
});

test('a newer guide replaces the stored one', async () => {
  await restartApp({
    [LISBON_ROUTE]: () => ({ data: buildGuide(LISBON, 'Graça') }),
  });
  await openGuide('Lisbon');
  await screen.findByText('Graça');
  expect(device.storage.values.get(LISBON_KEY)).toContain('Graça');
});

test.each([
  [
    'an update that is cut off halfway',
    { data: JSON.stringify(buildGuide(LISBON, 'Graça')).slice(0, 150) },
  ],
  ['a Wi-Fi login page', { data: '<html>Log in</html>', headers: {} }],
  ['JSON from a captive portal', { data: { login: 'required' }, headers: {} }],
])('%s leaves the stored guide whole', async (_description, reply) => {
  await restartApp({ [LISBON_ROUTE]: () => reply });
  await openGuide('Lisbon');
  await screen.unmountAsync();
  device.network.setHasNetwork(false);
  await renderApp({ device });
  await openGuide('Lisbon');
  expect(await screen.findByText('Alfama')).toBeOnTheScreen();
});

describe('offline, with Lisbon truncated and Seoul whole', () => {
  beforeEach(async () => {
    await openGuide('Seoul');
    await screen.unmountAsync();
    device.storage.values.set(
      LISBON_KEY,
      device.storage.values.get(LISBON_KEY).slice(0, 200),
    );
    device.network.setHasNetwork(false);
    await renderApp({ device });
  });

  test('Lisbon says that it needs a connection', async () => {
    await openGuide('Lisbon');
    expect(
      await screen.findByText('This needs a connection'),
    ).toBeOnTheScreen();
  });

  test('Seoul opens', async () => {
    await openGuide('Seoul');
    expect(await screen.findByText('Insadong')).toBeOnTheScreen();
  });
});

describe('when the store refuses a write', () => {
  beforeEach(async () => {
    device.storage.setItem = () => Promise.reject(new Error('Disk full'));
    await openGuide('Seoul');
  });

  test('the guide shows', async () => {
    expect(await screen.findByText('Insadong')).toBeOnTheScreen();
  });

  test('the guide is not marked as on this phone', async () => {
    await pressButton('Back');
    expect(
      screen.getByLabelText('On this phone. Remove Lisbon'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('On this phone. Remove Seoul')).toBeNull();
  });
});

test('she can remove a guide from the phone', async () => {
  await pressButton('On this phone. Remove Lisbon');
  await pressButton('Remove');
  expect(device.storage.values.has(LISBON_KEY)).toBe(false);
});

test('after a 401, a stored guide opens from Welcome', async () => {
  await restartApp({
    'GET /v1/me': () => buildErrorReply(401, 'unauthorized'),
  });
  await pressButton('Guides on this phone');
  await pressButton('Open the Lisbon guide');
  expect(await screen.findByText('Alfama')).toBeOnTheScreen();
});
