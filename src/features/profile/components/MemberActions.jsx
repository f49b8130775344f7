import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ConnectButton } from '../../connections/components/ConnectButton';
import { MatchReason } from '../../discover/components/MatchReason';
import { FollowButton } from '../../follows/components/FollowButton';

/** Connect and Follow, under what the two have in common if they match. */
export const MemberActions = ({
  profile: { member, match, connection, isFollowing },
}) => {
  const { t } = useTranslation();
  const buttons = (
    <Row>
      {(match || connection) && (
        <ConnectButton
          member={member}
          kind={match?.kind}
          connection={connection}
          style={styles.button}
        />
      )}
      <FollowButton
        member={member}
        isFollowing={isFollowing}
        style={styles.button}
      />
    </Row>
  );
  if (!match) return buttons;
  return (
    <Card gap="md">
      {match.score !== null && (
        <Badge
          tone="rose"
          icon="sparkles"
          label={t('discover.score', { score: match.score })}
        />
      )}
      <MatchReason match={match} />
      {buttons}
    </Card>
  );
};

const styles = StyleSheet.create({ button: { flex: 1 } });
