import { Server } from 'socket.io';
import { authenticateToken } from '../../server/http/access.js';
import { PUSH_EVENT, PUSH_SOCKET_PATH } from './channel.js';

/** The server's side of the local PushGateway. It delivers to open apps over a socket of its own. */
export const createServerPushGateway = () => {
  const io = new Server({
    path: PUSH_SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
  });
  const sentPushes = [];
  return {
    sentPushes,
    send: async (userId, payload) => {
      sentPushes.push({ userId, payload });
      io.to(userId).emit(PUSH_EVENT, payload);
    },
    attach: (httpServer, db) => {
      io.use(async (socket, next) => {
        const user = await authenticateToken(
          db,
          socket.handshake.auth.token,
        ).catch(() => null);
        if (user) socket.join(user.id);
        next(user ? undefined : new Error('Invalid session token'));
      });
      io.attach(httpServer);
    },
    close: () => io.engine?.close(),
  };
};
