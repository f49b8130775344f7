import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { CARD_SHADOW, createStyles, SPACE } from '../../../constants/theme';

/** Reserves the space of the rendered image in `children`. `caption` shows until that covers it. */
export const RenderFrame = ({ aspectRatio, caption, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <View aria-hidden style={styles.placeholder}>
        <Icon name="image-outline" size={32} color="muted" />
        <Text color="muted" align="center" numberOfLines={8}>
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  frame: {
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.field,
    boxShadow: `${CARD_SHADOW}, 0 0 0 1px ${colors.line}`,
  },
  placeholder: {
    position: 'absolute',
    inset: SPACE.gutter,
    gap: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
