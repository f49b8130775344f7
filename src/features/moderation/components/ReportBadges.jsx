import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { REASON_ICONS } from '../../safety/reasonIcons';

export const ReportBadges = ({
  report: { reason, state, isFlagged, reporterCount, target },
}) => {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Badge
        tone="neutral"
        icon={REASON_ICONS[reason]}
        label={t(`reportReasons.${reason}.name`)}
      />
      {isFlagged && (
        <Badge
          tone="error"
          icon="flag"
          label={t('moderation.flagged', { reporterCount })}
        />
      )}
      {state !== 'open' && (
        <Badge
          tone="success"
          icon="checkmark"
          label={t(`moderation.states.${state}`)}
        />
      )}
      {target.isSuspended && (
        <Badge
          tone="notice"
          icon="pause"
          label={t('moderation.lists.suspensions.name')}
        />
      )}
    </Row>
  );
};
