import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../../common/dates';
import { ResourceStateRow } from '../../../components/ResourceStateRow';
import { formatClock } from '../../guides/formatPlace';
import { useCountries } from '../store/useEditorCities';
import { SelectField } from './SelectField';

/** The form's `countryCode` and `timeZone`. A country with one time zone selects it. */
export const CountryFields = ({ form: { control, setValue } }) => {
  const { t } = useTranslation();
  const resource = useCountries();
  const countryCode = useWatch({ control, name: 'countryCode' });
  if (!resource.data) return <ResourceStateRow resource={resource} />;

  const { countries, utcOffsets } = resource.data;
  const listCountryZones = code =>
    countries.find(country => country.code === code)?.timeZones ?? [];
  // Other zones follow the country's own, for an island that has no city in the world list.
  const timeZones = new Set([
    ...listCountryZones(countryCode),
    ...Object.keys(utcOffsets).sort(),
  ]);
  const utcMinute = Math.floor(Date.now() / MINUTE_MS);

  const selectCountryZone = code => {
    const zones = listCountryZones(code);
    const isOnlyZone = zones.length === 1;
    setValue('timeZone', isOnlyZone ? zones[0] : '', {
      shouldValidate: isOnlyZone,
    });
  };

  return (
    <>
      <SelectField
        control={control}
        name="countryCode"
        icon="flag-outline"
        label={t('editor.cityForm.country')}
        options={countries.map(({ code, name }) => ({
          value: code,
          label: name,
        }))}
        onSelect={selectCountryZone}
      />
      <SelectField
        control={control}
        name="timeZone"
        icon="time-outline"
        label={t('editor.cityForm.timeZone')}
        hint={t('editor.cityForm.timeZoneHint')}
        options={[...timeZones].map(timeZone => ({
          value: timeZone,
          label: t('hours.cityTime', {
            city: timeZone.split('/').at(-1).replaceAll('_', ' '),
          }),
          description: t('editor.cityForm.timeNow', {
            time: formatClock(utcMinute + utcOffsets[timeZone]),
          }),
        }))}
      />
    </>
  );
};
