import { useEffect } from 'react';
import { SOCKET_EVENTS } from '../../../common/events';
import { refreshResources } from '../../services/resource';
import { subscribeToEvents } from './store/liveUpdates';

const CHANGE_EVENTS = [
  SOCKET_EVENTS.connectionsChanged,
  SOCKET_EVENTS.selfieState,
];

/** Reloads the focused screen when a connection changes, because cards and profiles show its state too. */
export const ConnectionEffects = () => {
  useEffect(() => subscribeToEvents(CHANGE_EVENTS, refreshResources), []);
  return null;
};
