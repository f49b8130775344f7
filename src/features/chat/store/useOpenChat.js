import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { SOCKET_EVENTS } from '../../../../common/events';
import { useIsInForeground } from '../../../services/appState';
import { CHAT_STATUS_EVENTS } from '../../../services/chat';
import { getServices } from '../../../services/runtime';
import { logUnexpectedError } from '../../../services/ServiceError';
import { subscribeToEvents } from '../../connections/store/liveUpdates';

/** Sends `request` now, and again whenever it may have been lost. Returns a function that stops it. */
const repeatAfterReconnect = request => {
  const sendRequest = () =>
    request(getServices().chat).catch(logUnexpectedError);
  sendRequest();
  return subscribeToEvents(
    [CHAT_STATUS_EVENTS.connected, SOCKET_EVENTS.syncRequired],
    sendRequest,
  );
};

/** Joins the chat's room, and marks it as read up to `seenSequenceNo` while she is looking at it. */
export const useOpenChat = ({ connectionId, seenSequenceNo }) => {
  const isFocused = useIsFocused();
  const isVisible = useIsInForeground() && isFocused;

  useEffect(
    () => repeatAfterReconnect(chat => chat.joinRoom(connectionId)),
    [connectionId],
  );

  useEffect(() => {
    if (!isVisible || !seenSequenceNo) return undefined;
    return repeatAfterReconnect(chat =>
      chat.markRead({ connectionId, sequenceNo: seenSequenceNo }),
    );
  }, [connectionId, isVisible, seenSequenceNo]);
};
