import { NotFoundError } from '../../http/errors.js';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
} from '../../http/pagination.js';
import { listBestMatches } from '../discover/queries.js';
import { serializeMatch } from '../discover/serializers.js';
import { isUnavailable, serializeConnection } from './serializers.js';
import {
  countBadges,
  findConnectionView,
  listConversations,
  listRequests,
} from './viewQueries.js';

const PAGE_OPTIONS = {
  serializeRow: serializeConnection,
  getSortKeys: view => ({ time: view.activeAt, id: view.id }),
};

// The match is never stored, so a trip that was since hidden or deleted is not shown.
const addMatches = async ({ db, clock }, { viewerId, views }) => {
  const requests = views.filter(
    view => view.state === 'pending' && !view.isRequester,
  );
  const matchesByMemberId = new Map();
  for (const kind of new Set(requests.map(view => view.kind))) {
    const rows = await listBestMatches(db, {
      viewerId,
      memberIds: requests
        .filter(view => view.kind === kind)
        .map(view => view.memberId),
      kind,
      now: clock.now(),
    });
    for (const row of rows)
      matchesByMemberId.set(row.member.id, serializeMatch(row));
  }
  return views.map(view => ({
    ...view,
    match: matchesByMemberId.get(view.memberId),
  }));
};

/** Returns the response body `{ connection }`, as `viewerId` may know it. */
export const loadConnection = async (context, { viewerId, connectionId }) => {
  const view = await findConnectionView(context.db, { viewerId, connectionId });
  if (!view || (view.state === 'pending' && !view.member))
    throw new NotFoundError('Connection');
  const [viewWithMatch] = await addMatches(context, {
    viewerId,
    views: [view],
  });
  const connection = serializeConnection(viewWithMatch);
  // Without the id, a member could escape a report by blocking first.
  if (isUnavailable(view)) connection.reportableMemberId = view.memberId;
  return { connection };
};

export const readConnection = ({ user, params }, context) =>
  loadConnection(context, { ...params, viewerId: user.id });

export const readConversations = async ({ user, query }, { db }) => {
  const views = await listConversations(db, {
    viewerId: user.id,
    cursor: decodeCursor(query.cursor, timeCursorSchema),
  });
  return buildPage(views, PAGE_OPTIONS);
};

export const readRequests = async ({ user, query }, context) => {
  const views = await listRequests(context.db, {
    viewerId: user.id,
    cursor: decodeCursor(query.cursor, timeCursorSchema),
    isRequester: query.direction === 'sent',
  });
  const viewsWithMatches = await addMatches(context, {
    viewerId: user.id,
    views,
  });
  return buildPage(viewsWithMatches, PAGE_OPTIONS);
};

export const readBadges = async ({ user }, { db }) => {
  const counts = await countBadges(db, { viewerId: user.id });
  return {
    ...counts,
    totalCount: counts.requestCount + counts.gateCount + counts.unreadCount,
  };
};
