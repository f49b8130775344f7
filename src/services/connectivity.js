import { create } from 'zustand';
import { getApi, getDevice } from './runtime';

const PROBE_INTERVAL_MS = 5000;

const useConnectivity = create(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

const selectIsOnline = ({ hasNetwork, isServerReachable }) =>
  hasNetwork && isServerReachable;

export const useIsOnline = () => useConnectivity(selectIsOnline);

export const isOnline = () => selectIsOnline(useConnectivity.getState());

export const setServerReachable = isServerReachable =>
  useConnectivity.setState({ isServerReachable });

/** Returns a function that removes the listener. */
export const onReconnect = listener =>
  useConnectivity.subscribe((state, previousState) => {
    if (selectIsOnline(state) && !selectIsOnline(previousState)) listener();
  });

// The API client reports the result through setServerReachable.
const probeServer = () => {
  const { hasNetwork, isServerReachable } = useConnectivity.getState();
  if (hasNetwork && !isServerReachable) {
    getApi()
      .get('/health')
      .catch(() => {});
  }
};

/** Returns a function that stops the monitor. */
export const startConnectivityMonitor = () => {
  setServerReachable(true);
  const unsubscribe = getDevice().network.subscribe(hasNetwork => {
    useConnectivity.setState({ hasNetwork });
    probeServer();
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(probeTimer);
  };
};
