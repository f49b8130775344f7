import axios from 'axios';
import { offlineSwitch } from '../phoneSwitches';

export const hasNetwork = () => navigator.onLine && !offlineSwitch.isOn();

export const network = {
  subscribe: listener => {
    const reportState = () => listener(hasNetwork());
    const subscription = new AbortController();
    for (const event of ['online', 'offline', 'storage'])
      window.addEventListener(event, reportState, {
        signal: subscription.signal,
      });
    reportState();
    return () => subscription.abort();
  },
};

const sendXhr = axios.getAdapter('xhr');

/** An axios transport that fails while the offline switch is on. */
export const httpAdapter = config =>
  hasNetwork()
    ? sendXhr(config)
    : Promise.reject(
        new axios.AxiosError('Network Error', 'ERR_NETWORK', config),
      );
