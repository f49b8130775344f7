import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CATEGORIES_BY_SECTION,
  SECTIONS,
} from '../../../../common/guideTaxonomy';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TIP_LENGTH,
} from '../../../../common/schemas/editorPlaces';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { CATEGORY_APPEARANCE } from '../../guides/appearance';
import { SectionTabs } from '../../guides/components/SectionTabs';
import { LabeledField } from './LabeledField';
import { PositionField } from './PositionField';
import { VenueFields } from './VenueFields';

/** What and where the place is. An import fills these in. */
export const IdentityFields = ({ form: { control, setValue }, city }) => {
  const { t } = useTranslation();
  const section = useWatch({ control, name: 'section' });
  const fieldProps = { control, scope: 'placeForm' };

  const selectSection = nextSection => {
    if (nextSection === section) return;
    setValue('section', nextSection, { shouldDirty: true });
    setValue('category', '');
  };

  return (
    <>
      <LabeledField {...fieldProps} name="name" autoCapitalize="words" />
      <LabeledField {...fieldProps} name="localName" isOptional />
      <FieldFrame label={t('editor.placeForm.section')}>
        <SectionTabs
          sections={SECTIONS}
          value={section}
          onChange={selectSection}
        />
      </FieldFrame>
      <ChoiceField
        control={control}
        name="category"
        label={t('editor.placeForm.category')}
        isCompact
        options={CATEGORIES_BY_SECTION[section].map(value => ({
          value,
          label: t(`categories.${value}.name`),
          icon: `${CATEGORY_APPEARANCE[value].icon}-outline`,
        }))}
      />
      <PositionField control={control} city={city} />
    </>
  );
};

/** What an editor writes about the place. */
export const CurationFields = ({ form: { control }, city, otherPlaces }) => {
  const isNeighborhood =
    useWatch({ control, name: 'section' }) === 'neighborhood';
  const fieldProps = { control, scope: 'placeForm' };
  const descriptionProps = {
    ...fieldProps,
    multiline: true,
    counterMax: MAX_DESCRIPTION_LENGTH,
  };
  return (
    <>
      <LabeledField
        {...fieldProps}
        name="tip"
        multiline
        counterMax={MAX_TIP_LENGTH}
      />
      <LabeledField {...fieldProps} name="address" autoCapitalize="words" />
      <LabeledField {...fieldProps} name="localAddress" isOptional />
      {isNeighborhood ? (
        <>
          <LabeledField {...descriptionProps} name="character" />
          <LabeledField {...fieldProps} name="goodFor" isOptional />
          <LabeledField {...descriptionProps} name="evening" />
        </>
      ) : (
        <VenueFields
          control={control}
          cityId={city.id}
          otherPlaces={otherPlaces}
        />
      )}
      <LabeledField
        {...fieldProps}
        name="station"
        isOptional
        autoCapitalize="words"
      />
    </>
  );
};
