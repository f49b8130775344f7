import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RaisedCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/theme';
import { useIsOnline } from '../../../services/connectivity';
import { CardPicture } from './CardPicture';
import { MatchReason } from './MatchReason';
import { MemberButtons } from './MemberButtons';
import { SharedTraits } from './SharedTraits';

export const MatchCard = ({ card }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { member, score, axisScores, match } = card;
  return (
    <RaisedCard testID="match-card">
      <Touchable
        accessibilityHint={t('discover.openProfileHint')}
        onPress={() => navigation.navigate('Member', { memberId: member.id })}
      >
        <CardPicture member={member} score={score} />
        <Column gap="sm" style={styles.details}>
          {match && <MatchReason match={match} />}
          <SharedTraits axisScores={axisScores} />
        </Column>
      </Touchable>
      <Row key={member.id} wrap style={styles.actions}>
        <MemberButtons entry={card} buttonStyle={styles.action} />
        <IconButton
          icon="flag-outline"
          label={t('discover.report', { name: member.displayName })}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Report', { member })}
        />
      </Row>
    </RaisedCard>
  );
};

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  actions: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  action: { flexGrow: 1 },
});
