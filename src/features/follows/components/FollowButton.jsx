import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAction } from '../../../components/useAction';
import { setFollowing } from '../store/setFollowing';

export const FollowButton = ({ member, isFollowing, style }) => {
  const { t } = useTranslation();
  const [toggleFollow, isPending] = useAction(() =>
    setFollowing({ memberId: member.id, isFollowing: !isFollowing }),
  );

  return (
    <Button
      variant={isFollowing ? 'soft' : 'outline'}
      isCompact
      label={t(isFollowing ? 'follows.following' : 'follows.follow')}
      accessibilityHint={t(
        isFollowing ? 'follows.unfollowHint' : 'follows.followHint',
        { name: member.displayName },
      )}
      isLoading={isPending}
      requiresConnection
      onPress={toggleFollow}
      style={style}
    />
  );
};
