import { queryRow } from '../../db/rows.js';
import { NotFoundError } from '../../http/errors.js';
import { findConnectionSummaries } from '../connections/summary.js';
import { findMatch } from '../discover/findMatch.js';
import { getFollowSummary } from '../follows/queries.js';
import { countTrips, listVisiblePastTrips } from '../trips/queries.js';
import { serializeAxisScores, serializeMember } from './serializers.js';
import { buildMemberJson } from './visibility.js';

const findVisibleProfile = (db, { viewerId, memberId }) =>
  queryRow(
    db,
    `SELECT ${buildMemberJson('member')} AS member, bio, pace, budget, social, planning
     FROM visible_members($1) member WHERE id = $2`,
    [viewerId, memberId],
  );

// Another member's count covers only the trips that are listed, so it cannot reveal a coming one.
const countVisibleTrips = async (db, { viewerId, memberId, now }) =>
  viewerId === memberId
    ? (await countTrips(db, { userId: memberId, now })).tripCount
    : (await listVisiblePastTrips(db, { viewerId, memberId, now })).length;

const readMember = async ({ user, params: { memberId } }, { db, clock }) => {
  const args = { viewerId: user.id, memberId, now: clock.now() };
  const profile = await findVisibleProfile(db, args);
  if (!profile) throw new NotFoundError('Member');
  const [followSummary, tripCount, match, connections] = await Promise.all([
    getFollowSummary(db, args),
    countVisibleTrips(db, args),
    memberId === user.id ? null : findMatch(db, args),
    findConnectionSummaries(db, { viewerId: user.id, memberIds: [memberId] }),
  ]);
  return {
    member: {
      ...serializeMember(profile.member),
      bio: profile.bio,
      axisScores: serializeAxisScores(profile),
    },
    ...followSummary,
    tripCount,
    match,
    connection: connections.get(memberId) ?? null,
  };
};

export const routes = [
  {
    method: 'GET',
    path: '/v1/members/:memberId',
    access: 'member',
    handle: readMember,
  },
];
