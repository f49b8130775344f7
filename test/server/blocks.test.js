import { createConnectedPair, getStoredState } from '../support/connections.js';
import {
  blockMember,
  createMembers,
  getProfile,
  listAllIds,
} from '../support/members.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

test('a block hides both profiles', async () => {
  const [ana, bea] = await createMembers(server, 2);
  await blockMember(ana, bea);
  expect((await getProfile(ana, bea)).error.code).toBe('notFound');
  expect((await getProfile(bea, ana)).error.code).toBe('notFound');
});

test('a repeated block succeeds', async () => {
  const [ana, bea] = await createMembers(server, 2);
  await blockMember(ana, bea);
  expect((await blockMember(ana, bea)).status).toBe(204);
});

test('a member cannot block herself', async () => {
  const ana = await server.createMember();
  expect((await blockMember(ana, ana)).status).toBe(400);
});

test('only the blocker lifts a block', async () => {
  const [ana, bea] = await createMembers(server, 2);
  await blockMember(ana, bea);
  await bea.delete(`/v1/blocks/${ana.id}`);
  expect(await listAllIds(ana, '/v1/blocks')).toEqual([bea.id]);
});

test('lifting a block leaves the connection blocked', async () => {
  const { ana, bea, connectionId } = await createConnectedPair(
    server,
    'verified',
  );
  await blockMember(ana, bea);
  await ana.delete(`/v1/blocks/${bea.id}`);
  expect(await getStoredState(server, connectionId)).toBe('blocked');
});

test('a connected member who was blocked first can block in return', async () => {
  const { ana, bea } = await createConnectedPair(server, 'verified');
  await blockMember(ana, bea);
  await blockMember(bea, ana);
  await ana.delete(`/v1/blocks/${bea.id}`);
  expect((await getProfile(ana, bea)).error.code).toBe('notFound');
});

test('the list of blocks has only the name of each member', async () => {
  const [ana, bea] = await createMembers(server, 2);
  await blockMember(ana, bea);
  expect((await ana.get('/v1/blocks')).body.items).toEqual([
    { id: bea.id, displayName: bea.displayName, blockedAt: expect.any(String) },
  ]);
});

test('the blocked member is not shown the block', async () => {
  const [ana, bea] = await createMembers(server, 2);
  await blockMember(ana, bea);
  expect(await listAllIds(bea, '/v1/blocks')).toEqual([]);
});
