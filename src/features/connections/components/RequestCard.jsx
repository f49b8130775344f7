import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { RaisedCard } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAction } from '../../../components/useAction';
import { SPACE } from '../../../constants/theme';
import { formatDayAndTime } from '../../../i18n/formatDates';
import { CardPicture } from '../../discover/components/CardPicture';
import { MatchReason } from '../../discover/components/MatchReason';
import {
  acceptRequest,
  confirmDecline,
  openConversation,
} from '../store/connectionActions';
import { MemberMenuButton } from './MemberMenuButton';

export const AcceptanceNotice = ({ style }) => {
  const { t } = useTranslation();
  return (
    <Notice
      tone="primary"
      icon="lock-closed-outline"
      message={t('connections.received.notice')}
      style={style}
    />
  );
};

export const RequestCard = ({ connection, onAccepted, onDeclined }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, match, activeAt } = connection;

  const [handleAccept, isAccepting] = useAction(async () => {
    openConversation(navigation, await acceptRequest(connection));
    onAccepted?.();
  });
  const [handleDecline, isDeclining] = useAction(async () => {
    if (await confirmDecline(connection)) onDeclined?.();
  });

  return (
    <RaisedCard>
      <Touchable
        onPress={() => navigation.navigate('Member', { memberId: member.id })}
      >
        <CardPicture member={member} score={match?.score ?? null} />
      </Touchable>
      <Column gap="md" style={styles.details}>
        {match ? (
          <MatchReason match={match} />
        ) : (
          <Text>{t('connections.received.noMatch')}</Text>
        )}
        <Text variant="caption" color="muted">
          {t('connections.received.time', { time: formatDayAndTime(activeAt) })}
        </Text>
        <Row>
          <Button
            isCompact
            label={t('connections.steps.accept')}
            requiresConnection
            isLoading={isAccepting}
            onPress={handleAccept}
            style={styles.action}
          />
          <Button
            isCompact
            variant="outline"
            label={t('connections.decline.label')}
            requiresConnection
            isLoading={isDeclining}
            onPress={handleDecline}
            style={styles.action}
          />
          <MemberMenuButton member={member} />
        </Row>
      </Column>
    </RaisedCard>
  );
};

const styles = StyleSheet.create({
  details: { padding: SPACE.lg },
  action: { flex: 1 },
});
