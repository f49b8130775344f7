import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { SOCKET_EVENTS } from '../../../../common/events';
import { getServices } from '../../../services/runtime';

const MESSAGE_EVENTS = [SOCKET_EVENTS.messageNew, SOCKET_EVENTS.messageRead];

/** Returns a function that removes `listener` from all `events`. */
export const subscribeToEvents = (events, listener) => {
  const { chat } = getServices();
  const subscriptions = events.map(event => chat.subscribe(event, listener));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};

/** Listens only while the screen is focused: a resource reloads anyway when focus returns. */
export const useRefreshOnMessage = refresh =>
  useFocusEffect(
    useCallback(() => subscribeToEvents(MESSAGE_EVENTS, refresh), [refresh]),
  );
