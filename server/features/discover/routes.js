import { fields, yup } from '../../../common/schemas/fields.js';
import { MAX_TRIP_DAY_COUNT } from '../../../common/schemas/trips.js';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
  timeCursorSchema,
} from '../../http/pagination.js';
import { findConnectionSummaries } from '../connections/summary.js';
import {
  listBestMatches,
  listFollowedMembers,
  listMatches,
} from './queries.js';
import { serializeCard } from './serializers.js';

const matchCursorSchema = yup.object({
  sortScore: yup.number().integer().min(-1).max(100).required(),
  sharedDayCount: yup
    .number()
    .integer()
    .min(0)
    .max(MAX_TRIP_DAY_COUNT)
    .required(),
  memberId: fields.id().required(),
});

const listMemberIds = rows => rows.map(row => row.member.id);

const createMatchesHandler =
  kind =>
  async ({ user, query }, { db, clock }) => {
    const rows = await listMatches(db, {
      viewerId: user.id,
      kind,
      now: clock.now(),
      cursor: decodeCursor(query.cursor, matchCursorSchema),
    });
    const connections = await findConnectionSummaries(db, {
      viewerId: user.id,
      memberIds: listMemberIds(rows),
    });
    return buildPage(rows, {
      serializeRow: row =>
        serializeCard(row, {
          matchRow: row,
          connection: connections.get(row.member.id),
        }),
      getSortKeys: ({ sortScore, sharedDayCount, memberId }) => ({
        sortScore,
        sharedDayCount,
        memberId,
      }),
    });
  };

const readFollowed = async ({ user, query }, { db, clock }) => {
  const viewerId = user.id;
  const rows = await listFollowedMembers(db, {
    viewerId,
    cursor: decodeCursor(query.cursor, timeCursorSchema),
  });
  const memberIds = listMemberIds(rows);
  const [connections, matchRows] = await Promise.all([
    findConnectionSummaries(db, { viewerId, memberIds }),
    listBestMatches(db, { viewerId, memberIds, now: clock.now() }),
  ]);
  return buildPage(rows, {
    serializeRow: row =>
      serializeCard(row, {
        matchRow: matchRows.find(({ memberId }) => memberId === row.member.id),
        connection: connections.get(row.member.id),
      }),
    getSortKeys: row => ({ time: row.followedAt, id: row.member.id }),
  });
};

export const routes = [
  {
    method: 'GET',
    path: '/v1/discover/swaps',
    access: 'member',
    query: pageQuerySchema,
    handle: createMatchesHandler('swap'),
  },
  {
    method: 'GET',
    path: '/v1/discover/same-destination',
    access: 'member',
    query: pageQuerySchema,
    handle: createMatchesHandler('sameDestination'),
  },
  {
    method: 'GET',
    path: '/v1/discover/followed',
    access: 'member',
    query: pageQuerySchema,
    handle: readFollowed,
  },
];
