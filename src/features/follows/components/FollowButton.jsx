import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAction } from '../../../components/useAction';
import { setFollowing } from '../store/useFollowList';

export const FollowButton = ({ member, isFollowing, style }) => {
  const { t } = useTranslation();
  // Holds a saved change until the reload updates `isFollowing`. It has the id because list rows are recycled.
  const [savedChange, setSavedChange] = useState(null);
  useEffect(() => setSavedChange(null), [member.id, isFollowing]);
  const isActive =
    savedChange?.memberId === member.id ? savedChange.isFollowing : isFollowing;

  const [toggleFollow, isPending] = useAction(async () => {
    const change = { memberId: member.id, isFollowing: !isActive };
    await setFollowing(change);
    setSavedChange(change);
  });

  return (
    <Button
      variant={isActive ? 'soft' : 'outline'}
      isCompact
      label={t(isActive ? 'follows.following' : 'follows.follow')}
      accessibilityHint={t(
        isActive ? 'follows.unfollowHint' : 'follows.followHint',
        { name: member.displayName },
      )}
      isLoading={isPending}
      requiresConnection
      onPress={toggleFollow}
      style={style}
    />
  );
};
