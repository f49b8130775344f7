import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { formatTargetName } from '../formatTarget';
import { ReinstateButton } from './ReinstateButton';
import { TargetAvatar } from './TargetAvatar';

export const SuspensionRow = ({
  suspension: { target, reason, reportId, createdAt },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatTargetName(target)}
      subtitle={
        reason &&
        joinDetails(
          t(`reportReasons.${reason}.name`),
          formatRelativeDay(createdAt),
        )
      }
      leading={<TargetAvatar target={target} />}
      trailing={<ReinstateButton key={target.id} target={target} isCompact />}
      onPress={
        reportId && (() => navigation.navigate('ReportReview', { reportId }))
      }
    />
  );
};
