import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PLACE_TAGS } from '../../../../common/guideTaxonomy';
import { parsePosition } from '../../../../common/schemas/position';
import { Chip } from '../../../components/Chip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Row } from '../../../components/Layout';
import { TAG_ICONS } from '../../guides/appearance';
import { formatDistance } from '../../guides/formatPlace';
import { sortByDistance } from '../../guides/placeFilters';
import { HoursField } from './HoursField';
import { SelectField } from './SelectField';

const TagsField = ({ control }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'tags' });
  const isSelected = tag => field.value.includes(tag);
  const toggleTag = toggledTag =>
    field.onChange(
      PLACE_TAGS.filter(tag =>
        tag === toggledTag ? !isSelected(tag) : isSelected(tag),
      ),
    );
  return (
    <FieldFrame label={t('editor.placeForm.tags')}>
      <Row wrap>
        {PLACE_TAGS.map(tag => (
          <Chip
            key={tag}
            icon={TAG_ICONS[tag]}
            label={t(`tags.${tag}`)}
            isSelected={isSelected(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
};

const NeighborhoodField = ({ control, otherPlaces }) => {
  const { t } = useTranslation();
  const [positionText, neighborhoodId] = useWatch({
    control,
    name: ['position', 'neighborhoodId'],
  });
  const neighborhoods = otherPlaces.filter(
    ({ id, section, status }) =>
      section === 'neighborhood' &&
      (status !== 'removed' || id === neighborhoodId),
  );
  if (neighborhoods.length === 0 && !neighborhoodId) return null;

  const position = parsePosition(positionText);
  const options = position.errorCode
    ? neighborhoods.map(({ id, name }) => ({ value: id, label: name }))
    : sortByDistance(neighborhoods, position).map(neighborhood => ({
        value: neighborhood.id,
        label: neighborhood.name,
        description: formatDistance(position, neighborhood),
      }));
  return (
    <SelectField
      control={control}
      name="neighborhoodId"
      icon="map-outline"
      label={t('editor.placeForm.neighborhood')}
      options={[
        { value: null, label: t('editor.placeForm.noNeighborhood') },
        ...options,
      ]}
    />
  );
};

/** The fields that a place to eat or see has, and a neighborhood does not. */
export const VenueFields = ({ control, cityId, otherPlaces }) => (
  <>
    <TagsField control={control} />
    <NeighborhoodField control={control} otherPlaces={otherPlaces} />
    <HoursField control={control} cityId={cityId} />
  </>
);
