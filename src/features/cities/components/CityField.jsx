import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, PickerBox } from '../../../components/form/FieldFrame';
import { Touchable } from '../../../components/Touchable';
import { formatCity } from '../../../i18n/formatText';
import { CityPicker } from './CityPicker';

/** The field's value is a city id. `knownCity` names a value that was not picked here. */
export const CityField = ({
  control,
  name,
  label,
  hint,
  knownCity,
  onSelect,
}) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [pickedCity, setPickedCity] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedCity = [pickedCity, knownCity].find(
    city => city && city.id === field.value,
  );
  const text = selectedCity && formatCity(selectedCity);

  const selectCity = city => {
    setIsPickerOpen(false);
    setPickedCity(city);
    field.onChange(city.id);
    onSelect?.(city);
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text }}
        onPress={() => setIsPickerOpen(true)}
      >
        <PickerBox
          icon="location-outline"
          text={text}
          placeholder={t('cityPicker.placeholder')}
          hasError={fieldState.invalid}
        />
      </Touchable>
      {isPickerOpen && (
        <CityPicker
          title={label}
          onSelect={selectCity}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
