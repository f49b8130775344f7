import { PAGE_SIZE } from '../../../common/limits.js';
import { queryRow, queryRows } from '../../db/rows.js';
import { queryTimePage } from '../../db/timePage.js';
import { buildMemberJson } from '../members/visibility.js';
import { serializeAction, serializeSuspension } from './serializers.js';

const MIN_REPORTERS_TO_FLAG = 3;
const MAX_RELATED_ROW_COUNT = 50;

// Bypasses visible_members: a suspension, or a block of the editor, must not hide a reported profile.
const selectTargetJson = idColumn => `(
  SELECT json_build_object('member', ${buildMemberJson('target')}, 'bio', bio,
    'isDeleted', status = 'deleted', 'isSuspended', status = 'suspended' OR is_barred,
    'hasAddressHash', email_hash IS NOT NULL)
  FROM (users LEFT JOIN profiles ON profiles.user_id = users.id) target
  WHERE target.id = ${idColumn})`;

/** SQL for the id in `idParameter` and those of the accounts that still have the same address hash. */
export const selectSameAddressIds = idParameter => `(
  SELECT ${idParameter}::uuid UNION
  SELECT id FROM users WHERE email_hash = (SELECT email_hash FROM users WHERE id = ${idParameter}))`;

const REPORTS_SQL = `
  SELECT reports.*, coalesce(reporter_count, 0) AS reporter_count,
    coalesce(reporter_count, 0) >= ${MIN_REPORTERS_TO_FLAG} AS is_flagged
  FROM reports LEFT JOIN (
    SELECT target_user_id, count(DISTINCT reporter_id) AS reporter_count
    FROM reports WHERE state = 'open' GROUP BY target_user_id
  ) open_reports USING (target_user_id)`;

const ACTIONS_SQL = `
  SELECT *, ${selectTargetJson('target_user_id')} AS target,
    (SELECT display_name FROM profiles WHERE user_id = editor_id) AS editor_name
  FROM moderation_actions`;

/** Flagged accounts first, then the oldest report first. `sortKeys` is null for the first page. */
export const listOpenReports = (db, { editorId, sortKeys }) =>
  queryRows(
    db,
    `SELECT *, ${selectTargetJson('target_user_id')} AS target FROM (${REPORTS_SQL}) report
     WHERE state = 'open' AND target_user_id NOT IN ${selectSameAddressIds('$1')}
       AND ($4::uuid IS NULL OR (NOT is_flagged, created_at, id) > (NOT $2, $3, $4))
     ORDER BY NOT is_flagged, created_at, id LIMIT ${PAGE_SIZE + 1}`,
    [editorId, sortKeys?.isFlagged, sortKeys?.time, sortKeys?.id],
  );

/**
 * Returns null for a report about `editorId`. `currentUserId` is the account that a decision applies
 * to: the reported one, or the one that its address created after deleting it.
 */
export const findReport = (db, { editorId, reportId }) =>
  queryRow(
    db,
    `SELECT *, ${selectTargetJson('current_user_id')} AS target FROM (
       SELECT *, coalesce(
         (SELECT target_user_id FROM moderation_actions WHERE id = report.decision_id),
         (SELECT id FROM users
          WHERE status <> 'deleted' AND id IN ${selectSameAddressIds('report.target_user_id')}),
         target_user_id) AS current_user_id
       FROM (${REPORTS_SQL}) report WHERE id = $2
     ) report WHERE current_user_id <> $1`,
    [editorId, reportId],
  );

export const listQuotedMessages = (db, { reportId, targetUserId }) =>
  queryRows(
    db,
    `SELECT sequence_no, sender_id = $2 AS is_from_target, body, has_image, sent_at
     FROM quoted_messages WHERE report_id = $1 ORDER BY sequence_no`,
    [reportId, targetUserId],
  );

export const listOtherReports = (db, { reportId, targetUserId }) =>
  queryRows(
    db,
    `SELECT * FROM reports WHERE id <> $1 AND target_user_id IN ${selectSameAddressIds('$2')}
     ORDER BY created_at DESC, id LIMIT ${MAX_RELATED_ROW_COUNT}`,
    [reportId, targetUserId],
  );

export const listActionsOnMember = (db, { userId }) =>
  queryRows(
    db,
    `${ACTIONS_SQL} WHERE target_user_id = $1
     ORDER BY created_at DESC, id DESC LIMIT ${MAX_RELATED_ROW_COUNT}`,
    [userId],
  );

export const getActionPage = (db, { editorId, cursor }) =>
  queryTimePage(db, {
    sql: `${ACTIONS_SQL} WHERE target_user_id <> $1`,
    values: [editorId],
    cursor,
    serializeRow: serializeAction,
  });

export const getSuspensionPage = (db, { cursor }) =>
  queryTimePage(db, {
    sql: `SELECT account.id, reason, report_id, ${selectTargetJson('account.id')} AS target,
            coalesce(suspension.created_at, account.created_at)::timestamptz(3) AS created_at
          FROM users account LEFT JOIN LATERAL (
            SELECT * FROM moderation_actions WHERE target_user_id = account.id AND action = 'suspend'
            ORDER BY created_at DESC LIMIT 1) suspension ON true
          WHERE status = 'suspended' OR is_barred`,
    values: [],
    cursor,
    serializeRow: serializeSuspension,
  });
