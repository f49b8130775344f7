import { Image } from 'react-native';
import { RemoteImage } from '../../../components/RemoteImage';

/** `image` is a stored image with `imageUrl`, or a photo that is still on the phone. */
export const ChatImage = ({ image, size, label, ...props }) =>
  image.imageUrl ? (
    <RemoteImage
      imageUrl={image.imageUrl}
      size={size}
      label={label}
      {...props}
    />
  ) : (
    <Image
      source={{ uri: image.uri }}
      {...(label && { role: 'img', 'aria-label': label, accessible: true })}
      {...props}
    />
  );
