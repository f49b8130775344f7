export const SOCKET_EVENTS = {
  roomJoin: 'room:join',
  messageSend: 'message:send',
  messageNew: 'message:new',
  messageRead: 'message:read',
  messageError: 'message:error',
  selfieState: 'selfie:state',
  connectionsChanged: 'connections:changed',
  accountChanged: 'account:changed',
  syncRequired: 'sync:required',
};
