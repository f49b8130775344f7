import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countDays } from '../../../../common/dates';
import {
  MAX_TRIP_DATE,
  MIN_TRIP_DATE,
  TRIP_PURPOSES,
  TRIP_VISIBILITIES,
} from '../../../../common/schemas/trips';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { CityField } from '../../cities/components/CityField';
import { PURPOSE_ICONS, VISIBILITY_ICONS } from '../appearance';

export const TripFields = ({ form, knownCity }) => {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const [startDate, endDate] = useWatch({
    control,
    name: ['startDate', 'endDate'],
  });
  const dayCount = startDate && endDate && countDays(startDate, endDate);

  // The end date's rules depend on both dates, and the form revalidates only the changed field.
  useEffect(() => {
    if (startDate && endDate) trigger('endDate');
  }, [startDate, endDate, trigger]);

  return (
    <>
      <CityField
        control={control}
        name="cityId"
        label={t('tripForm.city')}
        knownCity={knownCity}
      />
      <DateField
        control={control}
        name="startDate"
        label={t('tripForm.startDate')}
        minimumDate={MIN_TRIP_DATE}
        maximumDate={MAX_TRIP_DATE}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('tripForm.endDate')}
        hint={dayCount > 0 && t('trips.dayCount', { count: dayCount })}
        initialDate={startDate ?? undefined}
        minimumDate={MIN_TRIP_DATE}
        maximumDate={MAX_TRIP_DATE}
      />
      <ChoiceField
        control={control}
        name="purpose"
        label={t('tripForm.purpose')}
        isCompact
        options={TRIP_PURPOSES.map(value => ({
          value,
          label: t(`trips.purposes.${value}`),
          icon: PURPOSE_ICONS[value],
        }))}
      />
      <ChoiceField
        control={control}
        name="visibility"
        label={t('tripForm.visibility')}
        options={TRIP_VISIBILITIES.map(value => ({
          value,
          label: t(`trips.visibilities.${value}.name`),
          description: t(`trips.visibilities.${value}.description`),
          icon: VISIBILITY_ICONS[value],
        }))}
      />
    </>
  );
};
