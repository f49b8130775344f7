import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { formatTime } from '../../../i18n/formatDates';
import { formatError, joinDetails } from '../../../i18n/formatText';
import { discardOutboxItem, retryOutboxItem } from '../../../services/outbox';

const SendFailure = ({ outboxItem }) => {
  const { t } = useTranslation();

  const confirmDiscard = async () => {
    const isConfirmed = await confirmAction({
      title: t('chat.discard.title'),
      message: t('chat.discard.message'),
      confirmLabel: t('chat.message.discard'),
    });
    if (isConfirmed) await discardOutboxItem(outboxItem).catch(showErrorToast);
  };

  return (
    <Column gap="xs">
      <Text role="alert" variant="caption" color="error" align="right">
        {t('chat.message.failed', { reason: formatError(outboxItem.error) })}
      </Text>
      <Row justify="flex-end" wrap>
        <Button
          variant="plain"
          isCompact
          label={t('chat.message.discard')}
          onPress={confirmDiscard}
        />
        <Button
          variant="soft"
          isCompact
          icon="refresh"
          label={t('chat.message.retry')}
          onPress={() => retryOutboxItem(outboxItem.id)}
        />
      </Row>
    </Column>
  );
};

export const MessageStatus = ({ row: { status, time, isOwn, outboxItem } }) => {
  const { t } = useTranslation();
  if (status === 'failed') return <SendFailure outboxItem={outboxItem} />;
  const isSending = status === 'sending';
  return (
    <Row gap="xs" justify={isOwn ? 'flex-end' : 'flex-start'}>
      {isSending && <Icon name="time-outline" size={14} color="muted" />}
      <Text variant="caption" color="muted">
        {joinDetails(
          !isSending && formatTime(time),
          isOwn && t(`chat.message.${status}`),
        )}
      </Text>
    </Row>
  );
};
