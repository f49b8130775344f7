import { SOCKET_EVENTS } from '../../common/events.js';
import { UUID_PATTERN } from '../../common/schemas/fields.js';
import { ApiError, toApiError } from '../http/errors.js';
import { parseInput } from '../http/parseInput.js';
import { authorizeSocket } from './sessions.js';

export const MAX_PENDING_EVENT_COUNT = 200;

const readMessageId = payload =>
  typeof payload?.id === 'string' && UUID_PATTERN.test(payload.id)
    ? payload.id
    : null;

/**
 * Runs the events of `socket` one at a time, in order of arrival. A handler is
 * `{ event, schema, checksSession?, handle({ user, socket, payload }, context) }`. The session is
 * checked before each event, unless `checksSession` says that the handler's own query does it.
 */
export const bindHandlers = (socket, handlers, context) => {
  let lastEvent = Promise.resolve();
  let pendingEventCount = 0;

  const refuseEvent = ({ handler, payload, acknowledge }, apiError) => {
    const error = { ...apiError.toJSON(), status: apiError.status };
    socket.emit(SOCKET_EVENTS.messageError, {
      event: handler.event,
      id: readMessageId(payload),
      error,
    });
    acknowledge?.({ error });
    if ([401, 403].includes(error.status)) socket.disconnect();
  };

  const runEvent = async request => {
    const { handler, acknowledge } = request;
    try {
      // A client repeats its unacknowledged events on its next socket.
      if (!socket.connected) return;
      const payload = parseInput(handler.schema, request.payload);
      if (!handler.checksSession) await authorizeSocket(context.db, socket);
      const result = await handler.handle(
        { user: socket.data.user, socket, payload },
        context,
      );
      acknowledge?.(result ?? {});
    } catch (error) {
      refuseEvent(request, toApiError(error, context.logger));
    } finally {
      pendingEventCount--;
    }
  };

  const enqueueEvent = request => {
    if (pendingEventCount >= MAX_PENDING_EVENT_COUNT) {
      refuseEvent(
        request,
        new ApiError(
          429,
          'rateLimited',
          `Socket has ${MAX_PENDING_EVENT_COUNT} unanswered events`,
        ),
      );
      return;
    }
    pendingEventCount++;
    lastEvent = lastEvent.then(() => runEvent(request));
  };

  for (const handler of handlers) {
    socket.on(handler.event, (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
      enqueueEvent({ handler, payload: args[0], acknowledge });
    });
  }
};
