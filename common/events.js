export const SOCKET_EVENTS = {
  messageSend: 'message:send',
  messageNew: 'message:new',
  messageRead: 'message:read',
  selfieState: 'selfie:state',
  connectionsChanged: 'connections:changed',
  accountChanged: 'account:changed',
};
