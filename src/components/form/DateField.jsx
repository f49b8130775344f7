import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_BIRTH_DATE } from '../../../common/limits';
import { formatFullDate, getDeviceDate } from '../../i18n/formatDates';
import { getDevice } from '../../services/runtime';
import { FieldFrame, PickerBox } from './FieldFrame';

/** All dates are calendar dates. The picker opens at `initialDate` while the field has no value. */
export const DateField = ({
  control,
  name,
  label,
  hint,
  initialDate = getDeviceDate(),
  minimumDate = MIN_BIRTH_DATE,
  maximumDate,
}) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const device = getDevice();
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <device.DatePicker
        label={label}
        value={field.value ?? null}
        initialDate={initialDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={field.onChange}
      >
        <PickerBox
          icon="calendar-outline"
          text={field.value && formatFullDate(field.value)}
          placeholder={t('dateField.placeholder')}
          hasError={fieldState.invalid}
        />
      </device.DatePicker>
    </FieldFrame>
  );
};
