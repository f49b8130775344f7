import { DAY_MS } from '../../../common/dates.js';
import { MAX_REQUESTS_PER_DAY } from '../../../common/schemas/connections.js';
import { ApiError, InputError } from '../../http/errors.js';
import { consumeDailyLimit } from '../../limits/dailyLimits.js';
import { findMatch } from '../discover/findMatch.js';
import {
  announceConnectionChange,
  announcePrivateChange,
} from './announcements.js';
import { lockConnection, lockVisiblePair } from './locks.js';
import { findLatestConnection, markRemoved } from './queries.js';
import { isUnavailable } from './serializers.js';
import {
  applyAcceptance,
  applyDecline,
  applyRequest,
  applyWithdrawal,
} from './stateMachine.js';
import { storeChange } from './storeChange.js';
import { findConnectionView } from './viewQueries.js';
import { loadConnection, readConnection } from './views.js';

const getPushType = ({ previous, connection }) => {
  if (connection.state === 'selfiePending') return 'acceptance';
  if (connection.state !== 'pending' || connection.isWithdrawn) return null;
  // Otherwise a member could withdraw and resend a request to notify someone 20 times a day.
  const isResend =
    previous?.requesterId === connection.requesterId &&
    connection.createdAt - previous.createdAt < DAY_MS;
  return isResend ? null : 'request';
};

/** Stores, pushes and announces the result of `findChange(transaction)`, a `{ previous, connection }`. */
const commitChange = async (context, actorId, findChange) => {
  const { previous, connection } = await context.db.runTransaction(
    async transaction => {
      const change = await findChange(transaction);
      if (change.connection !== change.previous)
        await storeChange(transaction, context, {
          connection: change.connection,
          actorId,
          pushType: getPushType(change),
        });
      return change;
    },
  );
  if (connection === previous) return connection;
  if (connection.state === 'declined')
    announcePrivateChange(context, {
      userId: actorId,
      connectionId: connection.id,
    });
  else announceConnectionChange(context, connection);
  return connection;
};

const admitRequest = async (transaction, { actorId, memberId, kind, now }) => {
  if (
    !(await findMatch(transaction, { viewerId: actorId, memberId, kind, now }))
  )
    throw new ApiError(409, 'noMatch', `No current match of kind ${kind}`);
  await consumeDailyLimit(transaction, {
    userId: actorId,
    action: 'request',
    maxPerDay: MAX_REQUESTS_PER_DAY,
    errorCode: 'requestLimit',
    now,
  });
};

export const sendRequest = async ({ user, body }, context) => {
  const { memberId, kind } = body;
  if (memberId === user.id)
    throw new InputError({ memberId: { code: 'invalid' } });
  const { id } = await commitChange(context, user.id, async transaction => {
    await lockVisiblePair(transaction, { userId: user.id, memberId });
    const request = {
      actorId: user.id,
      memberId,
      kind,
      now: context.clock.now(),
    };
    const previous = await findLatestConnection(transaction, {
      memberIds: [user.id, memberId],
    });
    const connection = applyRequest(previous, request);
    const isNewRequest =
      connection !== previous && connection.state !== 'selfiePending';
    if (isNewRequest) await admitRequest(transaction, request);
    return { previous, connection };
  });
  return loadConnection(context, { viewerId: user.id, connectionId: id });
};

const runTransition = async (applyTransition, { user, params }, context) => {
  await commitChange(context, user.id, async transaction => {
    const previous = await lockConnection(transaction, {
      ...params,
      userId: user.id,
    });
    const connection = applyTransition(previous, {
      actorId: user.id,
      now: context.clock.now(),
    });
    return { previous, connection };
  });
};

export const acceptRequest = async (input, context) => {
  await runTransition(applyAcceptance, input, context);
  return readConnection(input, context);
};

export const declineRequest = (input, context) =>
  runTransition(applyDecline, input, context);

export const withdrawRequest = (input, context) =>
  runTransition(applyWithdrawal, input, context);

export const removeConversation = async ({ user, params }, context) => {
  const view = await findConnectionView(context.db, {
    ...params,
    viewerId: user.id,
  });
  if (!view) return;
  if (view.state === 'pending' || !isUnavailable(view))
    throw new ApiError(
      409,
      'connectionState',
      'Only a connection in state unavailable can be removed',
    );
  await markRemoved(context.db, { ...params, userId: user.id });
  announcePrivateChange(context, { ...params, userId: user.id });
};
