import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  createStyles,
  RADIUS,
  SIZE,
  SPACE,
  useColors,
} from '../constants/theme';
import { useIsOnline } from '../services/connectivity';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'white',
  outline: 'primary',
  soft: 'primary',
  danger: 'error',
  plain: 'primary',
};

/** `variant` is a key of LABEL_COLORS. `requiresConnection` disables the button while offline. */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  requiresConnection,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || (requiresConnection && !isOnline)}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && <Gradient style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={18} />}
      <Text
        variant="subheading"
        color={color}
        align="center"
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  button: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    overflow: 'hidden',
  },
  compact: { minHeight: SIZE.iconButton, paddingHorizontal: SPACE.md },
  outline: { borderWidth: 1, borderColor: colors.primary },
  soft: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.errorTint },
  label: { flexShrink: 1, minWidth: 0 },
  compactLabel: { fontSize: 15 },
}));
