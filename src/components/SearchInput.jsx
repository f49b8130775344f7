import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../common/limits';
import {
  createStyles,
  FONTS,
  RADIUS,
  SIZE,
  SPACE,
  useColors,
} from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export const SearchInput = ({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={[styles.frame, style]}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  frame: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.iconButton,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.ink,
  },
}));
