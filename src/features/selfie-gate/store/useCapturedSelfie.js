import { useEffect, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { getDevice } from '../../../services/runtime';
import { logUnexpectedError } from '../../../services/ServiceError';

const removeFile = photo =>
  getDevice().files.remove(photo).catch(logUnexpectedError);

/** Owns the captured `{ photo, imageId }`, and removes its file on a retake or on unmount, which follows a send. */
export const useCapturedSelfie = () => {
  const [selfie, setSelfie] = useState(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(
    () => () => {
      if (selfie) removeFile(selfie.photo);
    },
    [selfie],
  );

  const captureSelfie = async viewfinder => {
    const photo = await viewfinder.capturePhoto();
    // The id is chosen once, so that a retry stores no second copy.
    if (isMounted.current) setSelfie({ photo, imageId: uuid.v4() });
    else removeFile(photo);
  };

  return { selfie, captureSelfie, discardSelfie: () => setSelfie(null) };
};
