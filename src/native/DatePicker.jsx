import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { MIN_BIRTH_DATE } from '../../common/limits';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import {
  formatFullDate,
  toCalendarDate,
  toLocalDate,
} from '../i18n/formatDates';

// Hermes and the system can disagree on a past UTC offset, which at midnight would change the day.
const toLocalNoon = date => toLocalDate(`${date}T12:00`);

const clampDate = (date, { minimumDate, maximumDate }) => {
  if (date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
};

// The iOS picker has no buttons, and reports nothing until a wheel moves.
const DateSheet = ({ title, pickerProps, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [date, setDate] = useState(pickerProps.value);
  const confirmDate = () => {
    onClose();
    onConfirm(date);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmDate} />}
    >
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
    </Sheet>
  );
};

export const DatePicker = ({
  label,
  value,
  initialDate,
  // Without a minimum, Android offers no date before 1970.
  minimumDate = MIN_BIRTH_DATE,
  maximumDate,
  onChange,
  children,
}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = {
    mode: 'date',
    value: toLocalNoon(
      clampDate(value || initialDate, { minimumDate, maximumDate }),
    ),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
  const reportDate = date => onChange(toCalendarDate(date));

  const openPicker = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setIsSheetOpen(true);
    else
      DateTimePickerAndroid.open({
        ...pickerProps,
        onValueChange: (_event, date) => reportDate(date),
      });
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? formatFullDate(value) : undefined}
        onPress={openPicker}
      >
        {children}
      </Touchable>
      {isSheetOpen && (
        <DateSheet
          title={label}
          pickerProps={pickerProps}
          onConfirm={reportDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
