import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/formatText';

const getSourceName = source =>
  source.match(/^https?:\/\/(?:www\.)?([^/?#]+)/)?.[1] ?? source;

export const SourceNote = ({ sources, year }) => {
  const { t } = useTranslation();
  const names = [...new Set(sources.map(getSourceName))];
  const note = joinDetails(
    year && t('essentials.listed', { year }),
    names.length > 0 &&
      t('essentials.sources', { count: names.length, names: names.join(', ') }),
  );
  return note ? (
    <Text variant="caption" color="muted">
      {note}
    </Text>
  ) : null;
};
