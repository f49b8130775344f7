import { useTranslation } from 'react-i18next';
import { CATEGORIES_BY_SECTION } from '../../../../common/guideTaxonomy';
import { Chip, ChipRow } from '../../../components/Chip';
import { CATEGORY_APPEARANCE } from '../appearance';

export const CategoryChips = ({
  section,
  category,
  categoryCounts,
  matchCount,
  onChange,
}) => {
  const { t } = useTranslation();
  const categories = CATEGORIES_BY_SECTION[section].filter(
    name => categoryCounts[name] || name === category,
  );
  return (
    <ChipRow key={section}>
      <Chip
        label={t('filters.withCount', {
          label: t('filters.all'),
          count: matchCount,
        })}
        isSelected={!category}
        onPress={() => onChange(null)}
      />
      {categories.map(name => (
        <Chip
          key={name}
          icon={`${CATEGORY_APPEARANCE[name].icon}-outline`}
          label={t('filters.withCount', {
            label: t(`categories.${name}.plural`),
            count: categoryCounts[name] ?? 0,
          })}
          isSelected={name === category}
          onPress={() => onChange(name === category ? null : name)}
        />
      ))}
    </ChipRow>
  );
};
