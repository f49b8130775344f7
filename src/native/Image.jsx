import FastImage from '@d11/react-native-fast-image';
import { OfflineManager } from '@maplibre/maplibre-react-native';
import { removePath, TEMPORARY_DIRECTORY } from './files';

const clearDownloads = async () => {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
};

export const imageCache = {
  clearDownloads,
  clear: async () => {
    await Promise.all([
      clearDownloads(),
      removePath(TEMPORARY_DIRECTORY),
      // Cached map tiles reveal which streets the member viewed.
      OfflineManager.clearAmbientCache(),
    ]);
  },
};

// FastImage passes these props to its native view, which does not know the aria-* aliases.
export const Image = ({ label, ...props }) => (
  <FastImage
    accessible={Boolean(label)}
    accessibilityRole="image"
    accessibilityLabel={label}
    {...props}
  />
);
