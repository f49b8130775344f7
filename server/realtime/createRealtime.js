import { once } from 'node:events';
import { Server } from 'socket.io';
import { toApiError } from '../http/errors.js';
import { bindHandlers } from './bindHandlers.js';
import { createPostgresAdapter } from './postgresAdapter.js';
import { startRecovery } from './recovery.js';
import { authorizeSocket } from './sessions.js';

const MAX_PACKET_BYTES = 100_000;

const getUserRoom = userId => `user:${userId}`;
const getSessionRoom = sessionId => `session:${sessionId}`;
const getConnectionRoom = connectionId => `connection:${connectionId}`;

/** The socket server. Its emits and disconnects reach the sockets of every server process. */
export const createRealtime = ({ db, settings, logger }) => {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  let postgresAdapter = null;
  let stopRecovery = null;

  io.use(async (socket, next) => {
    try {
      socket.data.user = await authorizeSocket(db, socket);
      next();
    } catch (error) {
      const apiError = toApiError(error, logger);
      next(
        Object.assign(new Error(apiError.message), { data: apiError.toJSON() }),
      );
    }
  });

  return {
    /** Resolves once this process receives the broadcasts of the others. */
    start: async (httpServer, handlers, context) => {
      postgresAdapter = createPostgresAdapter({
        db,
        databaseUrl: settings.databaseUrl,
        logger,
      });
      const { adapter, events: adapterEvents } = postgresAdapter;
      io.adapter(adapter);
      await once(adapterEvents, 'listening');
      stopRecovery = startRecovery({ io, adapterEvents, db, logger });
      io.on('connection', socket => {
        const { id, sessionId } = socket.data.user;
        socket.join([getUserRoom(id), getSessionRoom(sessionId)]);
        bindHandlers(socket, handlers, context);
      });
      io.attach(httpServer);
    },
    emitToUser: (userId, event, payload) =>
      io.to(getUserRoom(userId)).emit(event, payload),
    /** Reaches the room, and the members' sockets outside it, which keep their badges current. */
    emitToChat: ({ connectionId, memberIds }, event, payload) =>
      io
        .to([getConnectionRoom(connectionId), ...memberIds.map(getUserRoom)])
        .emit(event, payload),
    joinRoom: (socket, connectionId) =>
      socket.join(getConnectionRoom(connectionId)),
    closeRoom: connectionId => {
      const room = getConnectionRoom(connectionId);
      io.in(room).socketsLeave(room);
    },
    disconnectUser: userId =>
      io.in(getUserRoom(userId)).disconnectSockets(true),
    disconnectSession: sessionId =>
      io.in(getSessionRoom(sessionId)).disconnectSockets(true),
    /** Closes the sockets, then the attached HTTP server once its open requests are answered. */
    close: async () => {
      if (!io.httpServer) return;
      stopRecovery();
      await io.close();
      await postgresAdapter.close();
    },
  };
};
