import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { confirmAction } from '../../../components/dialogs';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAction } from '../../../components/useAction';
import { formatError } from '../../../i18n/formatText';
import { useIsOnline } from '../../../services/connectivity';
import { retryOutboxItem } from '../../../services/outbox';
import { discardPendingPostcard } from '../store/postcardOutbox';

const BADGES = {
  sending: { icon: 'cloud-upload-outline', tone: 'primary' },
  waiting: { icon: 'time-outline', tone: 'notice' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

/** A postcard in the outbox. */
export const PendingPostcard = ({ item }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasFailed = item.status === 'failed';
  const state = hasFailed || isOnline ? item.status : 'waiting';

  const [confirmDiscard] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('postcards.pending.discardTitle'),
      message: t('postcards.pending.discardMessage'),
      confirmLabel: t('discard.confirm'),
    });
    if (isConfirmed) await discardPendingPostcard(item);
  });

  return (
    <Card testID="pending-postcard" gap="md">
      <Row gap="md">
        <Image
          source={{ uri: item.photos.render.uri }}
          resizeMode="contain"
          style={styles.thumbnail}
        />
        <Column fill gap="xs" role={hasFailed ? 'alert' : 'status'}>
          <Badge
            {...BADGES[state]}
            label={t(`postcards.pending.state.${state}`)}
          />
          <Text variant="subheading">
            {t('postcards.menuTitle', { city: item.payload.city.name })}
          </Text>
          <Text variant="caption" color="muted">
            {hasFailed
              ? formatError(item.error)
              : t(`postcards.pending.message.${state}`)}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        {hasFailed && (
          <>
            <Button
              isCompact
              label={t('postcards.pending.retry')}
              onPress={() => retryOutboxItem(item.id)}
              style={styles.button}
            />
            <Button
              variant="soft"
              isCompact
              label={t('common.edit')}
              onPress={() =>
                navigation.navigate('PostcardForm', { failedItem: item })
              }
              style={styles.button}
            />
          </>
        )}
        <Button
          variant="soft"
          isCompact
          label={t('discard.confirm')}
          onPress={confirmDiscard}
          style={styles.button}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 96 },
  button: { flexGrow: 1 },
});
