import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { SOCKET_EVENTS } from '../../../../common/events';
import { subscribeToEvents } from '../../../services/chatEvents';

const MESSAGE_EVENTS = [SOCKET_EVENTS.messageNew, SOCKET_EVENTS.messageRead];

/** Listens only while the screen is focused: a resource reloads anyway when focus returns. */
export const useRefreshOnMessage = refresh =>
  useFocusEffect(
    useCallback(() => subscribeToEvents(MESSAGE_EVENTS, refresh), [refresh]),
  );
