import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { MatchReason } from '../../discover/components/MatchReason';
import { MemberButtons } from '../../discover/components/MemberButtons';
import { ScoreBadge } from '../../discover/components/ScoreBadge';

/** Connect and Follow, under what the two have in common if they match. */
export const MemberActions = ({ profile }) => {
  const { match } = profile;
  const buttons = (
    <Row>
      <MemberButtons entry={profile} buttonStyle={styles.button} />
    </Row>
  );
  if (!match) return buttons;
  return (
    <Card gap="md">
      <ScoreBadge score={match.score} />
      <MatchReason match={match} />
      {buttons}
    </Card>
  );
};

const styles = StyleSheet.create({ button: { flex: 1 } });
