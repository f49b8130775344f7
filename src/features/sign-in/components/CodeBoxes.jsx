import { TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../../common/limits';
import { normalizeSignInCode } from '../../../../common/schemas/account';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS } from '../../../constants/theme';

/** One transparent input lies over the boxes, so paste and one-time-code autofill work. */
export const CodeBoxes = ({ label, code, onChange }) => {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_item, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              index < code.length && styles.filledBox,
            ]}
          >
            <Text variant="heading" color="white">
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={text =>
          onChange(normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  activeBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  filledBox: { borderColor: colors.rose, backgroundColor: colors.rose },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.transparent,
  },
}));
