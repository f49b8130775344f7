import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { WeekHours } from '../../guides/components/WeekHours';
import { useSchedulePreview } from '../store/useEditorPlaces';

/** The form's `hours` text, above the week that members will see. */
export const HoursField = ({ control, cityId }) => {
  const { t } = useTranslation();
  const hours = useDebouncedValue(useWatch({ control, name: 'hours' }).trim());
  const { errors } = useFormState({ control, name: 'hours' });
  const { data: preview } = useSchedulePreview(
    hours ? JSON.stringify({ cityId, hours }) : null,
  );
  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="hours"
        label={t('editor.placeForm.hours')}
        aside={t('common.optional')}
        hint={t('editor.placeForm.hoursHint')}
        autoCorrect={false}
      />
      {preview?.schedule && (
        <Card>
          <WeekHours schedule={preview.schedule} today={preview.today} />
        </Card>
      )}
      {preview?.schedule === null && !errors.hours && (
        <Notice message={t('editor.placeForm.hoursUnreadable')} />
      )}
    </Column>
  );
};
