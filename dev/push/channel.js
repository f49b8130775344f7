export const PUSH_SOCKET_PATH = '/dev/push';
export const PUSH_EVENT = 'push';
