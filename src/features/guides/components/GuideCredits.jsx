import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';

export const GuideCredits = ({ places }) => {
  const { t } = useTranslation();
  const years = useMemo(
    () => [...new Set(places.map(place => place.seen))].filter(Boolean).sort(),
    [places],
  );
  const period =
    years.length > 1
      ? t('dates.shortRange', { start: years[0], end: years.at(-1) })
      : years[0];
  return (
    <Text variant="caption" color="muted" align="center">
      {period ? t('guides.creditsWithYears', { period }) : t('guides.credits')}
    </Text>
  );
};
