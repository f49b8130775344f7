import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceState } from '../../../components/ResourceState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ChatHeader } from '../components/ChatHeader';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { buildMessageRows } from '../messageRows';
import { useQueuedMessages } from '../store/outgoingMessages';
import { isClosedEntry, useTimeline } from '../store/useTimeline';

/** The chat of a verified `connection`, which is `{ id, member }`. */
export const Chat = ({ connection }) => {
  const { t } = useTranslation();
  const { id: connectionId, member } = connection;
  const resource = useTimeline(connectionId);
  const timeline = resource.data;
  const outboxItems = useQueuedMessages(connectionId);
  const rows = useMemo(
    () => buildMessageRows({ timeline, outboxItems, partnerId: member.id }),
    [timeline, outboxItems, member.id],
  );

  return (
    <Screen
      header={<ChatHeader connection={connection} />}
      offlineMessage={t('chat.offline')}
      footer={
        !isClosedEntry(resource) && <Composer connectionId={connectionId} />
      }
    >
      {timeline || rows.length > 0 ? (
        <MessageList connection={connection} timeline={timeline} rows={rows} />
      ) : (
        <ScrollContent>
          <ResourceState resource={resource} />
        </ScrollContent>
      )}
    </Screen>
  );
};
