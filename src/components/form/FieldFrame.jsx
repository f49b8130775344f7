import { createStyles, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { formatValidationMessage } from '../../i18n/formatText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/**
 * A field's label, hint and error. `error` is a react-hook-form field error; `aside` follows the label.
 * `isTall` puts the error above the control, where it stays in view.
 */
export const FieldFrame = ({ label, aside, hint, error, isTall, children }) => {
  const styles = useFieldStyles();
  return (
    <Column gap="sm">
      {label && (
        <Row justify="space-between">
          <Text variant="label" style={styles.flexibleText}>
            {label}
          </Text>
          {aside && (
            <Text variant="caption" color="muted">
              {aside}
            </Text>
          )}
        </Row>
      )}
      {!isTall && children}
      {error?.message && (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="caption" color="error" style={styles.flexibleText}>
            {formatValidationMessage(error.message)}
          </Text>
        </Row>
      )}
      {isTall && children}
      {hint && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
};

/** The closed state of a field that opens a picker. */
export const PickerBox = ({ icon, text, placeholder, hasError }) => {
  const styles = useFieldStyles();
  return (
    <Row gap="md" style={[styles.box, hasError && styles.invalidBox]}>
      <Icon name={icon} />
      <Text
        variant="lead"
        color={text ? 'ink' : 'muted'}
        numberOfLines={1}
        style={styles.flexibleText}
      >
        {text || placeholder}
      </Text>
      <Icon name="chevron-down" size={18} color="muted" />
    </Row>
  );
};

export const useFieldStyles = createStyles(colors => ({
  box: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.gutter,
    borderRadius: SIZE.control / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  multilineBox: {
    minHeight: 112,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.lg,
    borderRadius: RADIUS.lg,
    textAlignVertical: 'top',
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error },
  flexibleText: { flex: 1 },
}));
