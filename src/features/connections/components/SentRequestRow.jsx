import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../components/useAction';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { confirmWithdrawal } from '../store/connectionActions';

export const SentRequestRow = ({ connection, onWithdrawn }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, activeAt } = connection;
  const [withdrawRequest, isWithdrawing] = useAction(async () => {
    if (await confirmWithdrawal(connection)) onWithdrawn?.();
  });
  return (
    <ListRow
      leading={<Avatar member={member} size={58} />}
      title={member.displayName}
      subtitle={joinDetails(member.homeCity.name, formatRelativeDay(activeAt))}
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
      trailing={
        <Button
          variant="soft"
          isCompact
          label={t('connections.withdraw.label')}
          requiresConnection
          isLoading={isWithdrawing}
          onPress={withdrawRequest}
        />
      }
    />
  );
};
