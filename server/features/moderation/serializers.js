import { serializeMember } from '../members/serializers.js';

/** `profile` is null for an account that is deleted or not onboarded. */
const serializeTarget = ({ member, bio, isDeleted, isSuspended }) => ({
  id: member.id,
  isDeleted,
  isSuspended,
  profile: member.homeCity && { ...serializeMember(member), bio },
});

/** Has nothing about the reporter. */
export const serializeReport = row => ({
  id: row.id,
  reason: row.reason,
  note: row.note,
  source: row.source,
  state: row.state,
  createdAt: row.createdAt,
});

export const serializeQueuedReport = row => ({
  ...serializeReport(row),
  target: serializeTarget(row.target),
  reporterCount: row.reporterCount,
  isFlagged: row.isFlagged,
});

export const serializeSuspension = row => ({
  id: row.id,
  target: serializeTarget(row.target),
  reason: row.reason,
  reportId: row.reportId,
  createdAt: row.createdAt,
});

export const serializeAction = row => ({
  ...serializeSuspension(row),
  action: row.action,
  message: row.message,
  editorName: row.editorName,
  acknowledgedAt: row.acknowledgedAt,
});
