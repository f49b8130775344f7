import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { onForeground } from '../../../services/appState';
import { getDevice } from '../../../services/runtime';

/** `status` is off, denied, starting, ready or failed. */
export const useCameraStatus = () => {
  const [status, setStatus] = useState('off');
  const isFocused = useIsFocused();
  const isInSettings = useRef(false);

  const startCamera = useCallback(async () => {
    isInSettings.current = false;
    try {
      const permission = await getDevice().camera.requestPermission();
      setStatus(permission === 'granted' ? 'starting' : 'denied');
    } catch {
      setStatus('failed');
    }
  }, []);

  // The camera must not keep running under another screen.
  useFocusEffect(
    useCallback(() => {
      startCamera();
      return () => setStatus('off');
    }, [startCamera]),
  );

  // On Android a permission request itself changes the app state, so asking on every return would loop.
  useEffect(
    () =>
      onForeground(() => {
        if (isInSettings.current) startCamera();
      }),
    [startCamera],
  );

  return {
    status: isFocused ? status : 'off',
    startCamera,
    markReady: useCallback(() => setStatus('ready'), []),
    markFailed: useCallback(() => setStatus('failed'), []),
    openSettings: () => {
      isInSettings.current = true;
      return getDevice().links.openSettings();
    },
  };
};
