import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Notice } from '../../../components/Notice';
import { formatMonth, getDeviceDate } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { useAccount } from '../../../services/session';
import { CityField } from '../../cities/components/CityField';
import { useStoredGuides } from '../../guides/store/useGuide';
import { groupTrips, useTrips } from '../../trips/store/useTrips';

const listTripOptions = pastTrips =>
  pastTrips.map(({ id, city, startDate }) => ({
    city,
    tripId: id,
    icon: 'airplane-outline',
    label: joinDetails(city.name, formatMonth(startDate)),
  }));

const listCityOptions = (homeCity, guides) =>
  [
    { city: homeCity, icon: 'home-outline' },
    ...guides
      .filter(({ city }) => city.id !== homeCity.id)
      .map(({ city }) => ({ city, icon: 'map-outline' })),
  ].map(option => ({ ...option, tripId: null, label: option.city.name }));

/** Edits `city`, `cityId` and `tripId`. The chips come from stored data, so they work offline. */
export const OriginField = ({ form: { control, formState, setValue } }) => {
  const { t } = useTranslation();
  const homeCity = useAccount()?.profile.homeCity;
  const { data: trips = [] } = useTrips();
  const { pastTrips, upcomingTrips } = groupTrips(trips);
  const guides = useStoredGuides();
  const [city, tripId] = useWatch({ control, name: ['city', 'tripId'] });
  const options = [
    ...listTripOptions(pastTrips),
    ...(homeCity ? listCityOptions(homeCity, guides) : []),
  ];
  const isInCityNow = upcomingTrips.some(
    trip => trip.city.id === city?.id && trip.startDate <= getDeviceDate(),
  );

  const selectOption = option => {
    const config = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('city', option.city);
    setValue('cityId', option.city.id, config);
    setValue('tripId', option.tripId, config);
  };

  return (
    <FieldFrame error={formState.errors.tripId}>
      <CityField
        control={control}
        name="cityId"
        label={t('postcards.form.city')}
        knownCity={city}
        onSelect={pickedCity =>
          selectOption({ city: pickedCity, tripId: null })
        }
      />
      <ChipRow>
        {options.map(option => (
          <Chip
            key={option.tripId ?? option.city.id}
            role="radio"
            icon={option.icon}
            label={option.label}
            isSelected={option.tripId === tripId && option.city.id === city?.id}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipRow>
      {isInCityNow && (
        <Notice
          role="status"
          icon="shield-outline"
          message={t('postcards.form.currentTrip', { city: city.name })}
        />
      )}
    </FieldFrame>
  );
};
