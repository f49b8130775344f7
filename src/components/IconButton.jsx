import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CARD_SHADOW, createStyles, RADIUS, SIZE } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is outline, overlay (on a picture), floating (on a map) or plain. */
export const IconButton = ({
  icon,
  label,
  variant = 'outline',
  color = variant === 'overlay' ? 'white' : 'primary',
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
};

export const BackButton = ({ onPress, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
      {...props}
    />
  );
};

const useStyles = createStyles(colors => ({
  button: {
    width: SIZE.iconButton,
    height: SIZE.iconButton,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  overlay: { backgroundColor: colors.scrim },
  floating: { backgroundColor: colors.surface, boxShadow: CARD_SHADOW },
  plain: { width: SIZE.touchTarget, height: SIZE.touchTarget },
}));
