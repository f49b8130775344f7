import { useEffect } from 'react';
import { SOCKET_EVENTS } from '../../../common/events';
import { subscribeToEvents } from '../../services/chatEvents';
import { refreshResources } from '../../services/resource';
import { useConnection } from './store/useConnection';
import { useConversations } from './store/useConversations';
import { useRequests } from './store/useRequests';

const CHANGE_EVENTS = [
  SOCKET_EVENTS.connectionsChanged,
  SOCKET_EVENTS.selfieState,
];

const handleChange = ({ connectionId }) => {
  // Cards and profiles show the connection's state too.
  refreshResources();
  // These reload while off screen, so that a blocked member does not reappear offline.
  useConnection.refresh(connectionId);
  useConversations.refresh();
  useRequests.refresh('received');
  useRequests.refresh('sent');
};

export const ConnectionEffects = () => {
  useEffect(() => subscribeToEvents(CHANGE_EVENTS, handleChange), []);
  return null;
};
