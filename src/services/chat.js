import { io } from 'socket.io-client';

/** The chat interface. */
export const createChat = ({ baseUrl }) => {
  const socket = io(baseUrl, { autoConnect: false, transports: ['websocket'] });
  return {
    connect: token => {
      socket.auth = { token };
      socket.connect();
    },
    disconnect: () => {
      socket.disconnect();
    },
    /** Returns a function that removes the listener. */
    subscribe: (event, listener) => {
      socket.on(event, listener);
      return () => {
        socket.off(event, listener);
      };
    },
  };
};
