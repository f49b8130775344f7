import { SOCKET_EVENTS } from '../../../common/events.js';

const emitToMembers = ({ realtime }, connection, event) => {
  for (const memberId of [connection.requesterId, connection.addresseeId])
    realtime.emitToUser(memberId, event, {
      connectionId: connection.id,
    });
};

/** Tells the other phones of `userId` about a change that the other member must not notice. */
export const announcePrivateChange = ({ realtime }, { userId, connectionId }) =>
  realtime.emitToUser(userId, SOCKET_EVENTS.connectionsChanged, {
    connectionId,
  });

export const announceGateChange = (context, connection) =>
  emitToMembers(context, connection, SOCKET_EVENTS.selfieState);

/** Call it after the commit. Events carry the id only, and each phone then loads its own view. */
export const announceConnectionChange = (context, connection) => {
  if (connection.state === 'blocked') context.realtime.closeRoom(connection.id);
  emitToMembers(context, connection, SOCKET_EVENTS.connectionsChanged);
  if (connection.gateClosedAt) announceGateChange(context, connection);
};
