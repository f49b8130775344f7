import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../../components/Segments';

/** A null item of `sections` is the tab for all places. */
export const SectionTabs = memo(({ sections, ...segmentProps }) => {
  const { t } = useTranslation();
  return (
    <Segments
      options={sections.map(value => ({
        value,
        label: t(value ? `sections.${value}` : 'filters.all'),
      }))}
      {...segmentProps}
    />
  );
});
