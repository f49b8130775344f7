import { useEffect } from 'react';
import { Image } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import mark from '../../src/assets/mark.png';
import { Column } from '../../src/components/Layout';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import {
  CARD_SHADOW,
  createStyles,
  RADIUS,
  SPACE,
} from '../../src/constants/theme';

const NOTICE_DURATION_MS = 5000;

/** The tappable banner of the local push `gateway`. Render it after the app. */
export const LocalNotice = ({ gateway }) => {
  const { useNotice, dismissNotice, openNotice } = gateway;
  const styles = useStyles();
  const payload = useNotice(state => state.payload);

  useEffect(() => {
    if (!payload) return undefined;
    const timer = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [payload, dismissNotice]);

  if (!payload) return null;
  return (
    <Touchable
      testID="push-notice"
      onPress={() => openNotice(payload)}
      style={styles.notice}
    >
      <Image source={mark} style={styles.mark} />
      <Column fill>
        <Text variant="label">{payload.title}</Text>
        <Text>{payload.body}</Text>
      </Column>
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  notice: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACE.sm,
    left: SPACE.sm,
    right: SPACE.sm,
    padding: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  mark: { width: 40, height: 40 },
}));
