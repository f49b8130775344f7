import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { CARD_SHADOW, createStyles, RADIUS, SPACE } from '../constants/theme';
import { formatError } from '../i18n/formatText';
import { logUnexpectedError } from '../services/ServiceError';
import { Icon } from './Icon';
import { Text } from './Text';

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 150,
};

const useToast = create(() => ({ toast: null }));

export const showToast = message =>
  useToast.setState({
    toast: { message, icon: 'checkmark-circle', durationMs: 2500 },
  });

export const showErrorToast = error => {
  logUnexpectedError(error);
  if (error.code !== 'canceled')
    useToast.setState({
      toast: {
        message: formatError(error),
        icon: 'alert-circle',
        durationMs: 6000,
      },
    });
};

export const ToastHost = () => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast(state => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      toast.durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      role="status"
      style={[styles.toast, FADE_IN, { top: top + SPACE.md }]}
    >
      <Icon name={toast.icon} color="background" />
      <Text variant="label" color="background" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
};

const useStyles = createStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    padding: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.ink,
    boxShadow: CARD_SHADOW,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
