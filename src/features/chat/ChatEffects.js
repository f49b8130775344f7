import { useEffect } from 'react';
import { SOCKET_EVENTS } from '../../../common/events';
import { useIsOnline } from '../../services/connectivity';
import { getServices } from '../../services/runtime';
import { useSession } from '../../services/session';
import { refreshAccount } from '../sign-in/store/sessionActions';

/** Keeps the socket connected while the member is online. */
export const ChatEffects = () => {
  const token = useSession(session => session.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    const { chat } = getServices();
    chat.connect(token);
    return chat.disconnect;
  }, [token, isOnline]);

  useEffect(
    () =>
      getServices().chat.subscribe(
        SOCKET_EVENTS.accountChanged,
        refreshAccount,
      ),
    [],
  );

  return null;
};
