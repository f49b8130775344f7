import { SOCKET_EVENTS } from '../../common/events.js';
import { disconnectRevokedSockets } from './sessions.js';

const CHECK_INTERVAL_MS = 5000;

/**
 * Compensates for broadcasts lost between processes: disconnects revoked sessions, and tells clients
 * to reload from the database. Returns a function that stops it.
 */
export const startRecovery = ({ io, adapterEvents, db, logger }) => {
  let hasFailedBroadcast = false;

  const checkSessions = () =>
    disconnectRevokedSockets(db, [...io.sockets.sockets.values()]).catch(
      error => logger.warn({ err: error }, 'socket session check failed'),
    );

  adapterEvents.on('failure', () => {
    hasFailedBroadcast = true;
  });
  adapterEvents.on('listening', async () => {
    await checkSessions();
    io.local.emit(SOCKET_EVENTS.syncRequired);
  });

  const timer = setInterval(() => {
    checkSessions();
    if (!hasFailedBroadcast) return;
    // If this broadcast fails too, `failure` sets the flag again.
    hasFailedBroadcast = false;
    io.emit(SOCKET_EVENTS.syncRequired);
  }, CHECK_INTERVAL_MS);

  return () => clearInterval(timer);
};
