import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { ListRow } from '../../../components/ListRow';
import { formatRelativeDay, formatTime } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { formatTargetName } from '../formatTarget';

const ACTION_APPEARANCES = {
  dismiss: { icon: 'close-circle', tone: 'blue' },
  warn: { icon: 'warning', tone: 'notice' },
  suspend: { icon: 'pause-circle', tone: 'primary' },
  reinstate: { icon: 'refresh-circle', tone: 'success' },
};

const formatSummary = ({ action, editorName }) =>
  t(`moderation.${action}.record`, {
    editor: editorName ?? t('moderation.formerEditor'),
  });

const formatDetails = ({ action, createdAt, acknowledgedAt }) =>
  joinDetails(
    formatRelativeDay(createdAt),
    formatTime(createdAt),
    action === 'warn' &&
      t(
        acknowledgedAt
          ? 'moderation.warn.acknowledged'
          : 'moderation.warn.unacknowledged',
      ),
  );

/** An entry of one member's record. */
export const ActionRow = ({ entry }) => (
  <ListRow
    {...ACTION_APPEARANCES[entry.action]}
    title={formatSummary(entry)}
    subtitle={joinDetails(
      formatDetails(entry),
      entry.message && t('moderation.quote', { text: entry.message }),
    )}
  />
);

/** An entry of the history of all members. */
export const HistoryRow = ({ entry }) => {
  const navigation = useNavigation();
  const { action, target, reportId } = entry;
  return (
    <ListRow
      {...ACTION_APPEARANCES[action]}
      title={formatTargetName(target)}
      subtitle={joinDetails(formatSummary(entry), formatDetails(entry))}
      onPress={
        reportId && (() => navigation.navigate('ReportReview', { reportId }))
      }
    />
  );
};
