import { useCallback, useEffect, useState } from 'react';
import { onReconnect } from '../../../services/connectivity';
import { getApi } from '../../../services/runtime';
import { buildConnectionPath } from '../../connections/store/useConnection';

/** Holds `{ dataUri, takenAt }` in component state and not in a resource, so nothing outlives the screen. */
export const useOtherSelfie = connectionId => {
  const [{ selfie, error }, setResult] = useState({});

  const loadSelfie = useCallback(async () => {
    setResult({});
    try {
      setResult({
        selfie: await getApi().get(
          `${buildConnectionPath(connectionId)}/other-selfie`,
        ),
      });
    } catch (loadError) {
      setResult({ error: loadError });
    }
  }, [connectionId]);

  useEffect(() => {
    loadSelfie();
  }, [loadSelfie]);

  useEffect(
    () => (error ? onReconnect(loadSelfie) : undefined),
    [error, loadSelfie],
  );

  return { selfie, error, loadSelfie };
};
