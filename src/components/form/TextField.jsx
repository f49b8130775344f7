import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { countCodePoints } from '../../../common/text';
import { createStyles, FONTS, useColors } from '../../constants/theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** `counterMax` shows a code point counter. Other props go to the TextInput. */
export const TextField = ({
  control,
  name,
  label,
  hint,
  aside,
  counterMax,
  multiline,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text = String(field.value ?? '');

  const handleBlur = () => {
    setIsFocused(false);
    field.onBlur();
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error}
      aside={
        counterMax
          ? t('common.counter', {
              length: countCodePoints(text.normalize('NFC')),
              max: counterMax,
            })
          : aside
      }
    >
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        multiline={multiline}
        // iOS scrolls the form to the caret only if a multiline input does not scroll itself.
        scrollEnabled={!multiline}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          fieldStyles.box,
          multiline && fieldStyles.multilineBox,
          isFocused && fieldStyles.focusedBox,
          fieldState.invalid && fieldStyles.invalidBox,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
};

const useStyles = createStyles(colors => ({
  input: { fontFamily: FONTS.regular, fontSize: 16, color: colors.ink },
}));
