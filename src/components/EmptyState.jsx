import { Image, View } from 'react-native';
import lisbonPoster from '../assets/poster-lisbon.png';
import romePoster from '../assets/poster-rome.png';
import seoulPoster from '../assets/poster-seoul.png';
import { CARD_SHADOW, createStyles, RADIUS, SPACE } from '../constants/theme';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

const Poster = ({ source, style }) => {
  const styles = useStyles();
  return (
    <View style={[styles.poster, style]}>
      <Image source={source} style={styles.posterImage} />
    </View>
  );
};

/** A picture, a message and the buttons in `children`. `icon` is pinned to the picture. */
export const EmptyState = ({ title, message, icon, tone, children }) => {
  const styles = useStyles();
  return (
    <Column gap="xl" style={styles.container}>
      <View aria-hidden style={styles.picture}>
        <Poster source={romePoster} style={styles.leftPoster} />
        <Poster source={seoulPoster} style={styles.rightPoster} />
        <Poster source={lisbonPoster} />
        {icon && (
          <View style={styles.icon}>
            <IconTile icon={icon} tone={tone} size={48} />
          </View>
        )}
      </View>
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
};

const useStyles = createStyles(colors => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.xxl,
  },
  picture: { height: 190, alignItems: 'center' },
  poster: {
    position: 'absolute',
    width: 122,
    height: 164,
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  posterImage: { width: '100%', height: '100%', borderRadius: RADIUS.sm },
  leftPoster: {
    top: 18,
    transform: [{ translateX: -62 }, { rotate: '-12deg' }],
  },
  rightPoster: {
    top: 18,
    transform: [{ translateX: 62 }, { rotate: '12deg' }],
  },
  icon: {
    position: 'absolute',
    bottom: 0,
    padding: SPACE.xs,
    borderRadius: 18,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
