import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';

/** `score` is null until both members have taken the quiz. */
export const ScoreBadge = ({ score, tone = 'rose', style }) => {
  const { t } = useTranslation();
  if (score === null) return null;
  return (
    <Badge
      tone={tone}
      icon="sparkles"
      label={t('discover.score', { score })}
      style={style}
    />
  );
};
