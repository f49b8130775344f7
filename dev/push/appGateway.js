import { io } from 'socket.io-client';
import { create } from 'zustand';
import { PUSH_EVENT, PUSH_SOCKET_PATH } from './channel';

/** The app's side of the local PushGateway. `LocalNotice` renders its `useNotice` store. */
export const createAppPushGateway = ({ baseUrl, isPermitted = () => true }) => {
  const socket = io(baseUrl, {
    path: PUSH_SOCKET_PATH,
    transports: ['websocket'],
    autoConnect: false,
  });
  const handlers = new Set();
  const useNotice = create(() => ({ payload: null }));
  const dismissNotice = () => useNotice.setState({ payload: null });

  socket.on(PUSH_EVENT, payload => {
    useNotice.setState({ payload });
    handlers.forEach(handler => handler({ payload, wasOpened: false }));
  });

  return {
    register: async ({ token }) => {
      if (!isPermitted()) return 'denied';
      socket.auth = { token };
      socket.connect();
      return 'granted';
    },
    unregister: () => {
      socket.disconnect();
      dismissNotice();
    },
    onReceive: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    useNotice,
    dismissNotice,
    openNotice: payload => {
      dismissNotice();
      handlers.forEach(handler => handler({ payload, wasOpened: true }));
    },
  };
};
