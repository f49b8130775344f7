import { useEffect } from 'react';
import { SOCKET_EVENTS } from '../../../common/events';
import { CHAT_STATUS_EVENTS } from '../../services/chat';
import { useIsOnline } from '../../services/connectivity';
import { flushOutbox } from '../../services/outbox';
import { refreshResources } from '../../services/resource';
import { getServices } from '../../services/runtime';
import { useSession } from '../../services/session';
import { refreshAccount } from '../sign-in/store/sessionActions';
import { eraseIfClosed, watchClosedChats } from './store/closedChats';
import { receiveMessage, receiveReadReceipt } from './store/useTimeline';

const LISTENERS = {
  [CHAT_STATUS_EVENTS.connected]: () => {
    refreshResources();
    flushOutbox();
  },
  [CHAT_STATUS_EVENTS.refused]: refreshAccount,
  [SOCKET_EVENTS.accountChanged]: refreshAccount,
  [SOCKET_EVENTS.syncRequired]: refreshResources,
  [SOCKET_EVENTS.connectionsChanged]: eraseIfClosed,
  [SOCKET_EVENTS.messageNew]: receiveMessage,
  [SOCKET_EVENTS.messageRead]: receiveReadReceipt,
};

/** Keeps the socket connected while the member is online, and applies its events. */
export const ChatEffects = () => {
  const token = useSession(session => session.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    const subscriptions = Object.entries(LISTENERS).map(([event, listener]) =>
      getServices().chat.subscribe(event, listener),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, []);

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    const { chat } = getServices();
    chat.connect(token);
    return chat.disconnect;
  }, [token, isOnline]);

  useEffect(watchClosedChats, []);

  return null;
};
