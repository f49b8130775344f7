import { useState } from 'react';
import { useIsOnline } from '../services/connectivity';
import { getDevice, getServices } from '../services/runtime';

/** An authorized image from the media service. `size` is small (360 px), medium (960) or full (2048). */
export const RemoteImage = ({
  imageUrl,
  size = 'medium',
  resizeMode = 'cover',
  onError,
  ...props
}) => {
  const device = getDevice();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = () => {
    setHasFailed(true);
    onError?.();
  };

  // After a failure, the key changes on reconnect, which loads the image again.
  return (
    <device.Image
      key={String(hasFailed && isOnline)}
      source={getServices().media.getImageSource(imageUrl, size)}
      resizeMode={resizeMode}
      onError={handleError}
      {...props}
    />
  );
};
