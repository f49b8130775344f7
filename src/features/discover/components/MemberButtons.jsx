import { ConnectButton } from '../../connections/components/ConnectButton';
import { FollowButton } from '../../follows/components/FollowButton';

/** Connect and Follow for `entry`, a match card or a profile. Connect needs a match or a connection. */
export const MemberButtons = ({
  entry: { member, match, connection, isFollowing },
  buttonStyle,
}) => (
  <>
    <ConnectButton
      member={member}
      kind={match?.kind}
      connection={connection}
      style={buttonStyle}
    />
    <FollowButton
      member={member}
      isFollowing={isFollowing}
      style={buttonStyle}
    />
  </>
);
