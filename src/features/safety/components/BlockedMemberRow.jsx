import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../components/useAction';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { useIsOnline } from '../../../services/connectivity';
import { unblockMember } from '../store/useBlockedMembers';

export const BlockedMemberRow = ({ member }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const name = member.displayName;
  const [confirmUnblock, isPending] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('unblock.title', { name }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.action'),
    });
    if (isConfirmed) await unblockMember(member.id);
  });

  return (
    <ListRow
      title={name}
      subtitle={formatRelativeDay(member.blockedAt)}
      leading={<Avatar member={member} />}
      trailing={
        <Row gap={null}>
          <IconButton
            icon="flag-outline"
            variant="plain"
            label={t('report.title', { name })}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('Report', { member, isBlocked: true })
            }
          />
          <Button
            variant="soft"
            isCompact
            label={t('unblock.action')}
            aria-label={t('unblock.label', { name })}
            isLoading={isPending}
            requiresConnection
            onPress={confirmUnblock}
          />
        </Row>
      }
    />
  );
};
