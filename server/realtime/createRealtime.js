import { Server } from 'socket.io';
import { assertAccess, authenticateToken } from '../http/access.js';
import { toApiError } from '../http/errors.js';

export const createRealtime = ({ db, logger }) => {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 100_000,
  });

  io.use(async (socket, next) => {
    try {
      const user = await authenticateToken(db, socket.handshake.auth.token);
      assertAccess(user, 'member');
      socket.data.user = user;
      next();
    } catch (error) {
      const apiError = toApiError(error, logger);
      next(
        Object.assign(new Error(apiError.message), { data: apiError.toJSON() }),
      );
    }
  });

  io.on('connection', socket => {
    const { id, sessionId } = socket.data.user;
    socket.join([`user:${id}`, `session:${sessionId}`]);
  });

  return {
    attach: httpServer => io.attach(httpServer),
    emitToUser: (userId, event, payload) =>
      io.to(`user:${userId}`).emit(event, payload),
    closeRoom: connectionId => io.socketsLeave(`connection:${connectionId}`),
    disconnectUser: userId => io.in(`user:${userId}`).disconnectSockets(true),
    disconnectSession: sessionId =>
      io.in(`session:${sessionId}`).disconnectSockets(true),
    /** Closes the sockets, then the attached HTTP server once its open requests are answered. */
    close: () => (io.httpServer ? io.close() : undefined),
  };
};
