import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { PAGE_SIZE } from '../../common/limits.js';
import {
  blockMember,
  createMembers,
  followMember,
  getProfile,
  listAllIds,
  suspendMember,
} from '../support/members.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const listFollowerIds = (viewer, member) =>
  listAllIds(viewer, `/v1/members/${member.id}/followers`);

test('following twice counts once', async () => {
  const [ana, bea] = await createMembers(server, 2);
  await followMember(ana, bea);
  await followMember(ana, bea);
  expect(await getProfile(ana, bea)).toMatchObject({
    followerCount: 1,
    isFollowing: true,
    isFollower: false,
  });
});

test('a member cannot follow herself', async () => {
  const ana = await server.createMember();
  expect((await followMember(ana, ana)).body.error.fields).toEqual({
    memberId: { code: 'ownAccount' },
  });
});

test('following an unknown id is not found', async () => {
  const ana = await server.createMember();
  expect((await followMember(ana, { id: randomUUID() })).status).toBe(404);
});

test('removing a follower leaves the opposite follow', async () => {
  const [ana, bea] = await createMembers(server, 2);
  await followMember(ana, bea);
  await followMember(bea, ana);
  await ana.delete(`/v1/followers/${bea.id}`);
  expect(await getProfile(ana, bea)).toMatchObject({
    isFollowing: true,
    isFollower: false,
  });
});

test('pages neither repeat nor skip follows of the same instant', async () => {
  server.clock.setTime('2027-06-01T12:00:00Z');
  const [ana, ...followers] = await createMembers(server, PAGE_SIZE + 4);
  await Promise.all(followers.map(follower => followMember(follower, ana)));
  expect((await listFollowerIds(ana, ana)).sort()).toEqual(
    followers.map(follower => follower.id).sort(),
  );
});

test('a suspended member leaves the following list and its count', async () => {
  const [ana, bea, cleo] = await createMembers(server, 3);
  await followMember(ana, bea);
  await followMember(ana, cleo);
  await suspendMember(server, bea);
  expect(await listAllIds(ana, `/v1/members/${ana.id}/following`)).toEqual([
    cleo.id,
  ]);
  expect((await getProfile(ana, ana)).followingCount).toBe(1);
});

test("a member who blocks the viewer leaves a third member's list and count", async () => {
  const [ana, bea, cleo] = await createMembers(server, 3);
  await followMember(bea, cleo);
  await blockMember(bea, ana);
  expect(await listFollowerIds(ana, cleo)).toEqual([]);
  expect((await getProfile(ana, cleo)).followerCount).toBe(0);
});

test('a follow concurrent with a block does not survive it', async () => {
  const [ana, ...followers] = await createMembers(server, 6);
  await Promise.all(
    followers.flatMap(follower => [
      followMember(follower, ana),
      blockMember(ana, follower),
    ]),
  );
  const { rowCount } = await server.db.query(
    'SELECT FROM follows WHERE followee_id = $1',
    [ana.id],
  );
  expect(rowCount).toBe(0);
});

// Each operation applies to the expected `{ follows, blocks }` of the actor and of the other member.
const OPERATIONS = {
  'PUT /v1/follows': (own, other) => {
    own.follows = !own.blocks && !other.blocks;
  },
  'DELETE /v1/follows': own => {
    own.follows = false;
  },
  'DELETE /v1/followers': (_own, other) => {
    other.follows = false;
  },
  'PUT /v1/blocks': (own, other) => {
    own.blocks = !other.blocks;
    own.follows = false;
    other.follows = false;
  },
  'DELETE /v1/blocks': own => {
    own.blocks = false;
  },
};

test('any sequence of follows and blocks gives the profile that the rules predict', async () => {
  const steps = fc.array(
    fc.tuple(fc.nat(1), fc.constantFrom(...Object.keys(OPERATIONS))),
    { minLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      const members = await createMembers(server, 2);
      const states = members.map(() => ({ follows: false, blocks: false }));
      for (const [actorIndex, route] of sequence) {
        const [method, path] = route.split(' ');
        await members[actorIndex].sendRequest(
          method,
          `${path}/${members[1 - actorIndex].id}`,
        );
        OPERATIONS[route](states[actorIndex], states[1 - actorIndex]);
      }
      expect(await getProfile(...members)).toMatchObject(
        states.some(state => state.blocks)
          ? { error: { code: 'notFound' } }
          : { isFollowing: states[0].follows, isFollower: states[1].follows },
      );
    }),
    { seed: 4, numRuns: 30 },
  );
});
