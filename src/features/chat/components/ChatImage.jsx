import { RemoteImage } from '../../../components/RemoteImage';
import { getDevice } from '../../../services/runtime';

/** `image` is a stored image with `imageUrl`, or a photo that is still on the phone. */
export const ChatImage = ({ image, size, resizeMode = 'cover', ...props }) => {
  const device = getDevice();
  return image.imageUrl ? (
    <RemoteImage
      imageUrl={image.imageUrl}
      size={size}
      resizeMode={resizeMode}
      {...props}
    />
  ) : (
    <device.Image
      source={{ uri: image.uri }}
      resizeMode={resizeMode}
      {...props}
    />
  );
};
