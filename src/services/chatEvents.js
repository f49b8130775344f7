import { SOCKET_EVENTS } from '../../common/events';
import { CHAT_STATUS_EVENTS } from './chat';
import { getServices } from './runtime';

/** Each ends a period in which socket events could be lost. */
export const RESYNC_EVENTS = [
  CHAT_STATUS_EVENTS.connected,
  SOCKET_EVENTS.syncRequired,
];

/** Returns a function that removes `listener` from all `events`. */
export const subscribeToEvents = (events, listener) => {
  const { chat } = getServices();
  const subscriptions = events.map(event => chat.subscribe(event, listener));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
