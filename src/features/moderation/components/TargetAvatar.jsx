import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';

const AVATAR_SIZE = 48;

export const TargetAvatar = ({ target: { profile } }) =>
  profile ? (
    <Avatar member={profile} size={AVATAR_SIZE} />
  ) : (
    <IconTile icon="person-outline" tone="violet" size={AVATAR_SIZE} />
  );
