import { EventEmitter } from 'node:events';

/** An in-memory implementation of the chat interface. */
export const createMemoryChat = () => {
  const emitter = new EventEmitter();
  return {
    connect: () => {},
    disconnect: () => {},
    subscribe: (event, listener) => {
      emitter.on(event, listener);
      return () => {
        emitter.off(event, listener);
      };
    },
  };
};
