import { randomUUID } from 'node:crypto';
import { ApiError, NotFoundError } from '../../http/errors.js';

// Every state change of a connection. A transition returns the next row, returns the same object
// for a repeated call, or throws. Callers hold the pair's lock.

const isAccepted = ({ state }) =>
  state === 'selfiePending' || state === 'verified';

const isCurrent = connection =>
  connection !== null &&
  !connection.isWithdrawn &&
  connection.state !== 'blocked';

// The message omits the state, which would reveal a decline.
const createStateError = action =>
  new ApiError(
    409,
    'connectionState',
    `Action ${action} is not allowed for this member in the connection's state`,
  );

export const applyAcceptance = (connection, { actorId, now }) => {
  if (actorId !== connection.addresseeId) throw createStateError('accept');
  if (isAccepted(connection)) return connection;
  if (!isCurrent(connection) || connection.state !== 'pending')
    throw new NotFoundError('Request');
  return { ...connection, state: 'selfiePending', activeAt: now };
};

/** `connection` is the pair's latest row, or null. */
export const applyRequest = (connection, { actorId, memberId, kind, now }) => {
  const isRequester = connection?.requesterId === actorId;
  if (isCurrent(connection)) {
    if (isRequester || isAccepted(connection)) return connection;
    if (connection.state === 'pending')
      return applyAcceptance(connection, { actorId, now });
  }
  // A new request from a declined member looks sent to her, and reaches nobody.
  const wasDeclined = isRequester && connection.wasDeclined;
  const needsNewRow = connection === null || connection.state === 'blocked';
  return {
    id: needsNewRow ? randomUUID() : connection.id,
    requesterId: actorId,
    addresseeId: memberId,
    kind,
    state: wasDeclined ? 'declined' : 'pending',
    isWithdrawn: false,
    wasDeclined,
    createdAt: now,
    activeAt: now,
    gateClosedAt: null,
  };
};

/** Also applies to a withdrawn request, so that withdrawing first does not evade the decline. */
export const applyDecline = (connection, { actorId }) => {
  if (actorId !== connection.addresseeId) throw createStateError('decline');
  if (connection.state === 'declined') return connection;
  if (connection.state !== 'pending') throw createStateError('decline');
  return { ...connection, state: 'declined', wasDeclined: true };
};

export const applyWithdrawal = (connection, { actorId }) => {
  if (actorId !== connection.requesterId || isAccepted(connection))
    throw createStateError('withdraw');
  return isCurrent(connection)
    ? { ...connection, isWithdrawn: true }
    : connection;
};

/** `selfies` are the gate's rows before `imageId` is added. */
export const applySelfie = (connection, { actorId, imageId, selfies, now }) => {
  const ownSelfie = selfies.find(selfie => selfie.userId === actorId);
  if (ownSelfie?.imageId === imageId) return connection;
  if (ownSelfie)
    throw new ApiError(
      409,
      'selfieAlreadySent',
      'A sent selfie cannot be replaced',
    );
  if (connection.state !== 'selfiePending')
    throw createStateError('sendSelfie');
  return { ...connection, activeAt: now };
};

/** `selfies` are the gate's rows before `actorId` confirms the other member's. */
export const applyConfirmation = (connection, { actorId, selfies, now }) => {
  if (connection.state === 'verified') return connection;
  if (connection.state !== 'selfiePending' || selfies.length < 2)
    throw createStateError('confirmSelfie');
  const ownSelfie = selfies.find(selfie => selfie.userId === actorId);
  return ownSelfie.confirmedByOther
    ? { ...connection, state: 'verified', activeAt: now, gateClosedAt: now }
    : connection;
};

export const applyBlock = (connection, { now }) => {
  if (connection.state === 'blocked') return connection;
  return {
    ...connection,
    state: 'blocked',
    gateClosedAt:
      connection.gateClosedAt ?? (isAccepted(connection) ? now : null),
  };
};
