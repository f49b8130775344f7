import { queryRows } from '../db/rows.js';
import { assertAccess, authenticateToken } from '../http/access.js';

/** Returns the user of the handshake's token. Throws unless she is an active, onboarded member. */
export const authorizeSocket = async (db, socket) => {
  const user = await authenticateToken(db, socket.handshake.auth.token);
  assertAccess(user, 'member');
  return user;
};

/** Disconnects those of `sockets` whose session is revoked or whose account is not active. */
export const disconnectRevokedSockets = async (db, sockets) => {
  if (sockets.length === 0) return;
  const rows = await queryRows(
    db,
    `SELECT sessions.id FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.id = ANY($1) AND users.status = 'active'`,
    [sockets.map(socket => socket.data.user.sessionId)],
  );
  const activeSessionIds = new Set(rows.map(row => row.id));
  for (const socket of sockets) {
    if (!activeSessionIds.has(socket.data.user.sessionId))
      socket.disconnect(true);
  }
};
