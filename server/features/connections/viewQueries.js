import { PAGE_SIZE } from '../../../common/limits.js';
import { queryRow, queryRows } from '../../db/rows.js';
import { buildMemberJson } from '../members/visibility.js';

const MESSAGE_PREVIEW_LENGTH = 120;

// In every statement, $1 is the viewer and `connection` is a row of known_connections.
const SELFIE_JOINS = `
  LEFT JOIN selfies own_selfie ON own_selfie.connection_id = connection.id AND own_selfie.user_id = $1
  LEFT JOIN selfies other_selfie
    ON other_selfie.connection_id = connection.id AND other_selfie.user_id = connection.member_id`;

const GATE_STAGE = `CASE
  WHEN own_selfie.id IS NULL THEN 'capture'
  WHEN other_selfie.id IS NULL THEN 'awaitingSelfie'
  WHEN other_selfie.confirmed_by_other IS NOT TRUE THEN 'review'
  ELSE 'awaitingConfirmation' END`;

const UNREAD_COUNT = `(
  SELECT count(*) FROM messages
  WHERE connection_id = connection.id AND sender_id = connection.member_id AND read_at IS NULL)`;

const selectFromLastMessage = expression => `(
  SELECT ${expression} FROM messages WHERE connection_id = connection.id
  ORDER BY sequence_no DESC LIMIT 1)`;

const LAST_MESSAGE_JSON = selectFromLastMessage(`json_build_object(
  'preview', left(body, ${MESSAGE_PREVIEW_LENGTH}),
  'hasImage', image_id IS NOT NULL, 'isOwn', sender_id = $1)`);

// The details are read after `connectionsSql` has chosen its rows, so their cost is per page.
const selectViews = connectionsSql => `
  SELECT connection.*,
    (SELECT ${buildMemberJson('member')} FROM visible_members($1) member
     WHERE member.id = connection.member_id) AS member,
    ${GATE_STAGE} AS gate_stage, other_selfie.id IS NOT NULL AS has_other_selfie,
    ${LAST_MESSAGE_JSON} AS last_message, ${UNREAD_COUNT} AS unread_count
  FROM (${connectionsSql}) connection ${SELFIE_JOINS}
  ORDER BY connection.active_at DESC, connection.id DESC`;

const selectPage = connectionsSql =>
  selectViews(`
    SELECT * FROM (${connectionsSql}) candidate
    WHERE $2::timestamptz IS NULL OR (active_at, id) < ($2, $3::uuid)
    ORDER BY active_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`);

const FIND_CONNECTION_VIEW = {
  name: 'findConnectionView',
  text: selectViews('SELECT * FROM known_connections($1) WHERE id = $2'),
};

const LIST_CONVERSATIONS = {
  name: 'listConversations',
  text: selectPage(`
    SELECT id, member_id, kind, state, is_requester,
      greatest(active_at, ${selectFromLastMessage('sent_at')})::timestamptz(3) AS active_at
    FROM known_connections($1) connection WHERE state <> 'pending'`),
};

const LIST_REQUESTS = {
  name: 'listRequests',
  text: selectPage(`
    SELECT connection.* FROM known_connections($1) connection
    JOIN visible_members($1) member ON member.id = connection.member_id
    WHERE state = 'pending' AND is_requester = $4`),
};

const COUNT_BADGES = {
  name: 'countBadges',
  text: `
    WITH counts AS MATERIALIZED (
      SELECT member_id, state = 'pending' AND NOT is_requester AS is_request,
        state = 'selfiePending' AND ${GATE_STAGE} IN ('capture', 'review') AS is_own_turn,
        CASE state WHEN 'verified' THEN ${UNREAD_COUNT} ELSE 0 END AS unread_count
      FROM known_connections($1) connection ${SELFIE_JOINS})
    SELECT count(*) FILTER (WHERE is_request) AS request_count,
      count(*) FILTER (WHERE is_own_turn) AS gate_count,
      coalesce(sum(unread_count), 0)::bigint AS unread_count
    FROM counts JOIN visible_members($1) member ON member.id = counts.member_id
    WHERE is_request OR is_own_turn OR unread_count > 0`,
};

export const findConnectionView = (db, { viewerId, connectionId }) =>
  queryRow(db, FIND_CONNECTION_VIEW, [viewerId, connectionId]);

export const listConversations = (db, { viewerId, cursor }) =>
  queryRows(db, LIST_CONVERSATIONS, [viewerId, cursor?.time, cursor?.id]);

export const listRequests = (db, { viewerId, cursor, isRequester }) =>
  queryRows(db, LIST_REQUESTS, [
    viewerId,
    cursor?.time,
    cursor?.id,
    isRequester,
  ]);

export const countBadges = (db, { viewerId }) =>
  queryRow(db, COUNT_BADGES, [viewerId]);
