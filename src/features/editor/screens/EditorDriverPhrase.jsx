import { useTranslation } from 'react-i18next';
import { driverPhraseSchema } from '../../../../common/schemas/editorCities';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { PageIntro } from '../../../components/PageIntro';
import { LabeledField } from '../components/LabeledField';
import { withEditorCity } from '../components/withEditorCity';
import { saveEssentials } from '../store/useEditorCities';

export const EditorDriverPhrase = withEditorCity(({ city, navigation }) => {
  const { t } = useTranslation();
  const form = useSubmitForm({
    schema: driverPhraseSchema,
    defaultValues: { driverPhrase: city.essentials.driverPhrase },
    onSubmit: async values => {
      await saveEssentials(city.id, () => values);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} header={<Header />}>
      <PageIntro
        icon="car"
        title={t('editor.driver.title')}
        message={t('editor.driver.message')}
      />
      <LabeledField
        control={form.control}
        scope="driver"
        name="driverPhrase"
        multiline
        autoCorrect={false}
      />
    </FormScreen>
  );
});
