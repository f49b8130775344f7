import { findMatch } from '../../server/features/discover/findMatch.js';
import { addTrip, createSwapPair } from '../support/matching.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const findPairMatch = ([viewer, member], kind) =>
  findMatch(server.db, {
    viewerId: viewer.id,
    memberId: member.id,
    kind,
    now: server.clock.now(),
  });

const createPairWithBothKinds = async () => {
  const pair = await createSwapPair(server);
  for (const member of pair) await addTrip(server, member);
  return pair;
};

test('a swap names the two home cities', async () => {
  expect(await findPairMatch(await createSwapPair(server))).toMatchObject({
    kind: 'swap',
    score: 100,
    viewerCity: { name: 'Lisbon' },
    memberCity: { name: 'Seoul' },
  });
});

test('shared days take precedence over a swap', async () => {
  const match = await findPairMatch(await createPairWithBothKinds());
  expect(match.kind).toBe('sameDestination');
});

test('kind selects among the matches of a pair', async () => {
  const match = await findPairMatch(await createPairWithBothKinds(), 'swap');
  expect(match.kind).toBe('swap');
});

test('a pair with no match of the given kind gives null', async () => {
  expect(
    await findPairMatch(await createSwapPair(server), 'sameDestination'),
  ).toBeNull();
});

test('a member does not match herself', async () => {
  const [member] = await createPairWithBothKinds();
  expect(await findPairMatch([member, member])).toBeNull();
});
