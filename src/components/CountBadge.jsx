import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, RADIUS } from '../constants/theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** A round unread count. Renders nothing for 0. */
export const CountBadge = ({ count, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        color="white"
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {count > MAX_SHOWN_COUNT
          ? t('common.countOverflow', { max: MAX_SHOWN_COUNT })
          : count}
      </Text>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.rose,
  },
  count: { fontSize: 12 },
}));
