import { useEffect } from 'react';
import { onForeground } from '../../../services/appState';
import {
  onReconnect,
  setServerReachable,
  startConnectivityMonitor,
} from '../../../services/connectivity';
import { refreshResources } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import { useSession } from '../../../services/session';
import {
  endSession,
  refreshAccount,
  restoreSession,
  revokePendingTokens,
} from './sessionActions';

const synchronizeSession = () => {
  refreshAccount();
  refreshResources();
  revokePendingTokens();
};

/** Restores the session, then synchronizes it on every reconnect and return to the foreground. */
export const useSessionLifecycle = () => {
  useEffect(() => {
    getApi().setListeners({
      onUnauthorized: endSession,
      onForbidden: refreshAccount,
      onReachabilityChange: setServerReachable,
    });
    const stopMonitor = startConnectivityMonitor();
    const removeReconnectListener = onReconnect(synchronizeSession);
    const removeForegroundListener = onForeground(synchronizeSession);
    restoreSession().then(synchronizeSession);
    return () => {
      stopMonitor();
      removeReconnectListener();
      removeForegroundListener();
      useSession.setState(useSession.getInitialState());
    };
  }, []);
};
