import { useState } from 'react';
import { Image, View } from 'react-native';
import coastCover from '../assets/cover-coast.png';
import hillsCover from '../assets/cover-hills.png';
import oldTownCover from '../assets/cover-old-town.png';
import skylineCover from '../assets/cover-skyline.png';
import { createStyles } from '../constants/theme';
import { RemoteImage } from './RemoteImage';

const NEUTRAL_COVERS = [coastCover, hillsCover, oldTownCover, skylineCover];

const selectNeutralCover = ({ name }) =>
  NEUTRAL_COVERS[(name.codePointAt(0) + name.length) % NEUTRAL_COVERS.length];

/** A city's cover, under `children`. `coverImage` is the data URI from a stored guide. */
export const CityCover = ({
  city,
  coverImage,
  size = 'medium',
  style,
  children,
}) => {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState(null);
  const isRemote = !coverImage && Boolean(city.coverUrl);
  return (
    <View style={[styles.frame, style]}>
      {(!isRemote || failedUrl === city.coverUrl) && (
        <Image
          source={coverImage ? { uri: coverImage } : selectNeutralCover(city)}
          style={styles.image}
        />
      )}
      {isRemote && (
        <RemoteImage
          imageUrl={city.coverUrl}
          size={size}
          style={styles.image}
          onError={() => setFailedUrl(city.coverUrl)}
        />
      )}
      {children}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.plum },
  // A bundled image has its own dimensions, which only an explicit width and height override.
  image: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
  },
}));
