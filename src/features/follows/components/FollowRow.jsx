import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../components/useAction';
import { formatCity } from '../../../i18n/formatText';
import { getAccountId } from '../../../services/session';
import { removeFollower } from '../store/useFollowList';
import { FollowButton } from './FollowButton';

const RemoveFollowerButton = ({ member }) => {
  const { t } = useTranslation();
  const name = member.displayName;
  const [confirmRemoval, isPending] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('follows.remove.title', { name }),
      message: t('follows.remove.message'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await removeFollower(member.id);
  });
  return (
    <Button
      variant="soft"
      isCompact
      label={t('common.remove')}
      aria-label={t('follows.remove.label', { name })}
      isLoading={isPending}
      requiresConnection
      onPress={confirmRemoval}
      style={styles.button}
    />
  );
};

export const FollowRow = ({ entry: { member, isFollowing }, isRemovable }) => {
  const navigation = useNavigation();
  const button = isRemovable ? (
    <RemoveFollowerButton key={member.id} member={member} />
  ) : (
    <FollowButton
      key={member.id}
      member={member}
      isFollowing={isFollowing}
      style={styles.button}
    />
  );
  return (
    <ListRow
      title={member.displayName}
      subtitle={formatCity(member.homeCity)}
      leading={<Avatar member={member} size={56} />}
      trailing={member.id === getAccountId() ? null : button}
      onPress={() => navigation.push('Member', { memberId: member.id })}
    />
  );
};

const styles = StyleSheet.create({ button: { minWidth: 96 } });
