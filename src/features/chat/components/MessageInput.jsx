import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  createStyles,
  FONTS,
  RADIUS,
  SIZE,
  SPACE,
  useColors,
} from '../../../constants/theme';

/** Grows with its text up to five lines, then scrolls. */
export const MessageInput = props => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      multiline
      aria-label={t('chat.composer.message')}
      placeholderTextColor={colors.muted}
      style={styles.input}
      {...props}
    />
  );
};

const useStyles = createStyles(colors => ({
  input: {
    flex: 1,
    minHeight: SIZE.iconButton,
    maxHeight: 128,
    paddingHorizontal: SPACE.lg,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.field,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.ink,
  },
}));
