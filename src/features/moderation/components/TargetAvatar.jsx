import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';

export const TargetAvatar = ({ target: { profile }, size = 48 }) =>
  profile ? (
    <Avatar member={profile} size={size} />
  ) : (
    <IconTile icon="person-outline" tone="violet" size={size} />
  );
