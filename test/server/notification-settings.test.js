import { PUSH_TYPES } from '../../common/pushTypes.js';
import { setUpServer } from './support/setUpServer.js';

const SETTINGS_PATH = '/v1/me/notification-settings';

const server = setUpServer({ pushGateway: null });

const listMutedTypes = async member =>
  (await member.get(SETTINGS_PATH)).body.mutedPushTypes;

test('a toggle applies to her other sessions', async () => {
  const ana = await server.createMember();
  await ana.put(SETTINGS_PATH, { type: 'postcard', isEnabled: false });
  expect(await listMutedTypes(await server.signInAs(ana.email))).toEqual([
    'postcard',
  ]);
});

test('a type that was muted twice is enabled by one toggle', async () => {
  const ana = await server.createMember();
  for (const isEnabled of [false, false, true])
    await ana.put(SETTINGS_PATH, { type: 'message', isEnabled });
  expect(await listMutedTypes(ana)).toEqual([]);
});

test('concurrent toggles are all kept', async () => {
  const ana = await server.createMember();
  await Promise.all(
    PUSH_TYPES.map(type => ana.put(SETTINGS_PATH, { type, isEnabled: false })),
  );
  expect((await listMutedTypes(ana)).sort()).toEqual(PUSH_TYPES.toSorted());
});

test('an unknown type is refused', async () => {
  const ana = await server.createMember();
  const { body } = await ana.put(SETTINGS_PATH, {
    type: 'newsletter',
    isEnabled: false,
  });
  expect(body.error.fields).toEqual({ type: { code: 'invalid' } });
});

test('the settings say when the server has no push gateway', async () => {
  const ana = await server.createMember();
  expect((await ana.get(SETTINGS_PATH)).body.hasPushGateway).toBe(false);
});
