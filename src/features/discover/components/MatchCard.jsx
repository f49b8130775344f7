import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import {
  CARD_SHADOW,
  createStyles,
  RADIUS,
  SPACE,
} from '../../../constants/theme';
import { useIsOnline } from '../../../services/connectivity';
import { ConnectButton } from '../../connections/components/ConnectButton';
import { FollowButton } from '../../follows/components/FollowButton';
import { CardPicture } from './CardPicture';
import { MatchReason } from './MatchReason';
import { SharedTraits } from './SharedTraits';

export const MatchCard = ({ card }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { member, score, axisScores, match, connection, isFollowing } = card;
  return (
    <View testID="match-card" style={styles.card}>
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
        {(match || connection) && (
          <ConnectButton
            member={member}
            kind={match?.kind}
            connection={connection}
            style={styles.action}
          />
        )}
        <FollowButton
          member={member}
          isFollowing={isFollowing}
          style={styles.action}
        />
        <IconButton
          icon="flag-outline"
          label={t('discover.report', { name: member.displayName })}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Report', { member })}
        />
      </Row>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  card: {
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  details: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  actions: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  action: { flexGrow: 1 },
}));
