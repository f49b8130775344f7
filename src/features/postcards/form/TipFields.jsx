import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MAX_TIP_COUNT,
  MAX_TIP_LENGTH,
} from '../../../../common/schemas/postcards';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';

export const TipFields = ({ control }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'tips' });
  return (
    <Column gap="md">
      <Column gap="xs">
        <SectionTitle title={t('postcards.tips')} />
        <Text variant="caption" color="muted">
          {t('postcards.form.tipsHint', { max: MAX_TIP_COUNT })}
        </Text>
      </Column>
      {fields.map((field, index) => (
        <Row key={field.id} gap="xs">
          <Column fill>
            <TextField
              control={control}
              name={`tips.${index}.text`}
              label={t('postcards.form.tip', { number: index + 1 })}
              placeholder={t('postcards.form.tipPlaceholder')}
              counterMax={MAX_TIP_LENGTH}
              multiline
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
            />
          </Column>
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="muted"
            label={t('postcards.form.removeTip', { number: index + 1 })}
            onPress={() => remove(index)}
            style={styles.removeButton}
          />
        </Row>
      ))}
      {fields.length < MAX_TIP_COUNT && (
        <Button
          variant="soft"
          isCompact
          icon="add"
          label={t('postcards.form.addTip')}
          onPress={() => append({ text: '' })}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  removeButton: { marginTop: SPACE.xl, marginRight: -SPACE.sm },
});
