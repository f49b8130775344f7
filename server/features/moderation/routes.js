import { yup } from '../../../common/schemas/fields.js';
import { decisionSchema } from '../../../common/schemas/reports.js';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
  timeCursorSchema,
} from '../../http/pagination.js';
import {
  decideReport,
  listAvailableActions,
  reinstateMember,
  requireReport,
} from './decisions.js';
import {
  getActionPage,
  getSuspensionPage,
  listActionsOnMember,
  listOpenReports,
  listOtherReports,
  listQuotedMessages,
} from './queries.js';
import {
  serializeAction,
  serializeQueuedReport,
  serializeReport,
} from './serializers.js';

const queueCursorSchema = timeCursorSchema.shape({
  isFlagged: yup.boolean().required(),
});

const readQueue = async ({ user, query }, { db }) => {
  const rows = await listOpenReports(db, {
    editorId: user.id,
    sortKeys: decodeCursor(query.cursor, queueCursorSchema),
  });
  return buildPage(rows, {
    serializeRow: serializeQueuedReport,
    getSortKeys: ({ isFlagged, createdAt, id }) => ({
      isFlagged,
      time: createdAt,
      id,
    }),
  });
};

const readReport = async ({ user, params: { reportId } }, { db }) => {
  const report = await requireReport(db, { editorId: user.id, reportId });
  const { targetUserId, currentUserId } = report;
  const [quotedMessages, otherReports, actions] = await Promise.all([
    listQuotedMessages(db, { reportId, targetUserId }),
    listOtherReports(db, { reportId, targetUserId }),
    listActionsOnMember(db, { userId: currentUserId }),
  ]);
  return {
    ...serializeQueuedReport(report),
    hasRejoined: currentUserId !== targetUserId,
    availableActions: listAvailableActions(report),
    quotedMessages,
    otherReports: otherReports.map(serializeReport),
    actions: actions.map(serializeAction),
  };
};

const readSuspensions = ({ query }, { db }) => getSuspensionPage(db, query);

const readHistory = ({ user, query }, { db }) =>
  getActionPage(db, { editorId: user.id, cursor: query.cursor });

export const routes = [
  {
    method: 'GET',
    path: '/v1/editor/reports',
    query: pageQuerySchema,
    handle: readQueue,
  },
  { method: 'GET', path: '/v1/editor/reports/:reportId', handle: readReport },
  {
    method: 'PUT',
    path: '/v1/editor/reports/:reportId/decision',
    body: decisionSchema,
    handle: decideReport,
  },
  {
    method: 'GET',
    path: '/v1/editor/suspensions',
    query: pageQuerySchema,
    handle: readSuspensions,
  },
  {
    method: 'DELETE',
    path: '/v1/editor/suspensions/:memberId',
    handle: reinstateMember,
  },
  {
    method: 'GET',
    path: '/v1/editor/moderation-actions',
    query: pageQuerySchema,
    handle: readHistory,
  },
].map(route => ({ ...route, access: 'editor' }));
