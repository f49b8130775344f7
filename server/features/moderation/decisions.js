import { SOCKET_EVENTS } from '../../../common/events.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import {
  announceStatusChange,
  listConnectedMembers,
} from '../account/announceStatusChange.js';
import { eraseUnneededAddressHash } from '../account/deleteAccount.js';
import {
  closeOpenReports,
  closeReport,
  findAction,
  findLatestSuspension,
  insertAction,
  lockAccountsOfAddress,
  setSuspended,
} from './decisionQueries.js';
import { findReport } from './queries.js';

export const requireReport = async (db, args) => {
  const report = await findReport(db, args);
  if (!report) throw new NotFoundError('Report');
  return report;
};

export const listAvailableActions = ({ state, target }) => {
  if (state !== 'open') return [];
  if (target.isDeleted && !target.hasAddressHash) return ['dismiss'];
  if (target.isDeleted || target.isSuspended) return ['dismiss', 'suspend'];
  return ['dismiss', 'warn', 'suspend'];
};

const assertRepeatedDecision = async (
  transaction,
  { report, editorId, action },
) => {
  const previous = await findAction(transaction, {
    actionId: report.decisionId,
  });
  if (previous?.editorId !== editorId || previous.action !== action)
    throw new ApiError(
      409,
      'reportClosed',
      `Report is already ${report.state}`,
    );
};

const recordDecision = async (
  transaction,
  { report, userIds, reason = report.reason, message, ...decision },
) => {
  const { action, reportId } = decision;
  if (!listAvailableActions(report).includes(action))
    throw new ApiError(
      409,
      'actionUnavailable',
      `Action ${action} does not apply to a deleted or suspended account`,
    );
  const userId = report.currentUserId;
  const isDismissal = action === 'dismiss';
  const notice = isDismissal ? {} : { reason, message };
  const { id: decisionId } = await insertAction(transaction, {
    ...decision,
    ...notice,
    userId,
  });
  await closeReport(transaction, {
    reportId,
    decisionId,
    state: isDismissal ? 'dismissed' : 'actioned',
  });
  if (action === 'suspend') {
    await setSuspended(transaction, { userId, isSuspended: true });
    await closeOpenReports(transaction, { userIds, decisionId });
  }
  for (const id of userIds)
    await eraseUnneededAddressHash(transaction, { userId: id });
};

const announceToConnectedMembers = async (context, userId) =>
  announceStatusChange(
    context,
    await listConnectedMembers(context.db, { userId }),
  );

export const decideReport = async ({ user, params, body }, context) => {
  const { db, clock, realtime } = context;
  const decision = {
    ...body,
    editorId: user.id,
    reportId: params.reportId,
    now: clock.now(),
  };
  const userId = await db.runTransaction(async transaction => {
    const { targetUserId } = await requireReport(transaction, decision);
    const userIds = await lockAccountsOfAddress(transaction, {
      userId: targetUserId,
    });
    // Read again, because a concurrent decision or deletion can commit before the lock is granted.
    const report = await requireReport(transaction, decision);
    if (report.state === 'open')
      await recordDecision(transaction, { ...decision, report, userIds });
    else await assertRepeatedDecision(transaction, { ...decision, report });
    return report.currentUserId;
  });

  if (body.action === 'dismiss') return;
  realtime.emitToUser(userId, SOCKET_EVENTS.accountChanged, {});
  if (body.action === 'suspend') {
    realtime.disconnectUser(userId);
    await announceToConnectedMembers(context, userId);
  }
};

export const reinstateMember = async (
  { user, params: { memberId: userId } },
  context,
) => {
  const wasSuspended = await context.db.runTransaction(async transaction => {
    if (!(await setSuspended(transaction, { userId, isSuspended: false })))
      return false;
    const suspension = await findLatestSuspension(transaction, { userId });
    await insertAction(transaction, {
      editorId: user.id,
      userId,
      reportId: suspension?.reportId,
      action: 'reinstate',
      now: context.clock.now(),
    });
    await eraseUnneededAddressHash(transaction, { userId });
    return true;
  });
  if (wasSuspended) await announceToConnectedMembers(context, userId);
};
