import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES_BY_SECTION } from '../../../../common/guideTaxonomy';
import { Chip, ChipRow } from '../../../components/Chip';
import { CATEGORY_APPEARANCE } from '../appearance';

/** A null `category` is the chip for all places. */
const CategoryChip = memo(({ category, count = 0, isSelected, onChange }) => {
  const { t } = useTranslation();
  return (
    <Chip
      icon={category && `${CATEGORY_APPEARANCE[category].icon}-outline`}
      label={t('filters.withCount', {
        label: t(category ? `categories.${category}.plural` : 'filters.all'),
        count,
      })}
      isSelected={isSelected}
      onPress={() => onChange(isSelected ? null : category)}
    />
  );
});

export const CategoryChips = ({
  section,
  category,
  categoryCounts,
  matchCount,
  onChange,
}) => (
  <ChipRow key={section}>
    <CategoryChip
      category={null}
      count={matchCount}
      isSelected={!category}
      onChange={onChange}
    />
    {CATEGORIES_BY_SECTION[section]
      .filter(name => categoryCounts[name] || name === category)
      .map(name => (
        <CategoryChip
          key={name}
          category={name}
          count={categoryCounts[name]}
          isSelected={name === category}
          onChange={onChange}
        />
      ))}
  </ChipRow>
);
