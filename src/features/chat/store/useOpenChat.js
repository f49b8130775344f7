import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsInForeground } from '../../../services/appState';
import { RESYNC_EVENTS, subscribeToEvents } from '../../../services/chatEvents';
import { getServices } from '../../../services/runtime';
import { logUnexpectedError } from '../../../services/ServiceError';

/** Sends `request` now, and again whenever it may have been lost. Returns a function that stops it. */
const repeatAfterReconnect = request => {
  const sendRequest = () =>
    request(getServices().chat).catch(logUnexpectedError);
  sendRequest();
  return subscribeToEvents(RESYNC_EVENTS, sendRequest);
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
