import { useTranslation } from 'react-i18next';
import { PLACE_TAGS } from '../../../../common/guideTaxonomy';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import { clearFilters } from '../store/usePlaceFilters';
import {
  NeighborhoodChip,
  OpenNowChip,
  SavedChip,
  TagChip,
} from './FilterChips';

export const AllFilters = ({ guide, resultCount, onClose }) => {
  const { t } = useTranslation();
  const neighborhoods = guide.places.filter(
    place => place.section === 'neighborhood',
  );
  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('filters.show', { count: resultCount })}
            onPress={onClose}
          />
          <Button
            variant="plain"
            isCompact
            label={t('filters.clear')}
            onPress={clearFilters}
          />
        </>
      }
    >
      <Row wrap>
        <OpenNowChip />
        <SavedChip />
        {PLACE_TAGS.map(tag => (
          <TagChip key={tag} tag={tag} />
        ))}
      </Row>
      {neighborhoods.length > 0 && (
        <SectionTitle title={t('filters.neighborhood')} />
      )}
      <Row wrap>
        {neighborhoods.map(neighborhood => (
          <NeighborhoodChip key={neighborhood.id} neighborhood={neighborhood} />
        ))}
      </Row>
    </Sheet>
  );
};
