import { useTranslation } from 'react-i18next';
import {
  introductionSchema,
  MAX_INTRODUCTION_LENGTH,
} from '../../../../common/schemas/editorCities';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { getServices } from '../../../services/runtime';
import { CoverField } from '../components/CoverField';
import { LabeledField } from '../components/LabeledField';
import { withEditorCity } from '../components/withEditorCity';
import { saveIntroduction } from '../store/useEditorCities';

export const EditorIntroduction = withEditorCity(({ city, navigation }) => {
  const { t } = useTranslation();
  const form = useSubmitForm({
    schema: introductionSchema,
    defaultValues: {
      introduction: city.introduction,
      coverId: city.coverId,
      pickedCover: null,
    },
    onSubmit: async ({ introduction, coverId, pickedCover }) => {
      const image =
        pickedCover &&
        (await getServices().media.uploadImage(pickedCover, { kind: 'cover' }));
      await saveIntroduction(city.id, {
        introduction,
        coverId: image?.id ?? coverId,
      });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      header={
        <Header
          title={t('editor.steps.EditorIntroduction.title')}
          subtitle={city.name}
        />
      }
    >
      <CoverField control={form.control} city={city} />
      <LabeledField
        control={form.control}
        scope="introduction"
        name="introduction"
        multiline
        rows={10}
        counterMax={MAX_INTRODUCTION_LENGTH}
      />
    </FormScreen>
  );
});
