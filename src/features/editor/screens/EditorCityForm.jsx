import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { cityDetailsSchema } from '../../../../common/schemas/editorCities';
import { formatPosition } from '../../../../common/schemas/position';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { CountryFields } from '../components/CountryFields';
import { LabeledField } from '../components/LabeledField';
import { PositionField } from '../components/PositionField';
import { withEditorCity } from '../components/withEditorCity';
import { saveCityDetails } from '../store/useEditorCities';

const CityForm = ({ city, navigation }) => {
  const { t } = useTranslation();
  const [cityId] = useState(() => city?.id ?? uuid.v4());
  const form = useSubmitForm({
    schema: cityDetailsSchema,
    defaultValues: {
      name: city?.name ?? '',
      localName: city?.localName ?? '',
      region: city?.region ?? '',
      countryCode: city?.countryCode ?? '',
      timeZone: city?.timeZone ?? '',
      position: city ? formatPosition(city) : '',
    },
    onSubmit: async details => {
      await saveCityDetails(cityId, details);
      if (city) navigation.goBack();
      else navigation.replace('EditorCity', { cityId });
    },
  });
  const fieldProps = {
    control: form.control,
    scope: 'cityForm',
    autoCapitalize: 'words',
    autoCorrect: false,
  };

  return (
    <FormScreen
      form={form}
      submitLabel={t(city ? 'common.save' : 'editor.cityForm.create')}
      header={
        <Header
          title={t(`editor.cityForm.${city ? 'title' : 'newTitle'}`)}
          subtitle={city?.name}
        />
      }
    >
      <LabeledField {...fieldProps} name="name" />
      <LabeledField {...fieldProps} name="localName" isOptional />
      <PositionField control={form.control} />
      <CountryFields form={form} />
      <LabeledField {...fieldProps} name="region" isOptional />
    </FormScreen>
  );
};

const StoredCityForm = withEditorCity(CityForm);

/** Without a `cityId`, it creates a city that the world list lacks. */
export const EditorCityForm = props =>
  props.route.params.cityId ? (
    <StoredCityForm {...props} />
  ) : (
    <CityForm {...props} />
  );
