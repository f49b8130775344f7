import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { useAction } from '../../../components/useAction';
import { SPACE } from '../../../constants/theme';
import { useIsOnline } from '../../../services/connectivity';
import { getAccountId } from '../../../services/session';
import { useOpenChat } from '../store/useOpenChat';
import { loadEarlierMessages } from '../store/useTimeline';
import { hasEarlierMessages, listUnreadMessages } from '../timeline';
import { ChatIntro } from './ChatIntro';
import { EarlierMessages } from './EarlierMessages';
import { MessageRow } from './MessageRow';
import { PhotoViewer } from './PhotoViewer';

// As a fraction of the list's height. Within it, the list follows new messages.
const END_THRESHOLD = 0.3;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

const isNearEnd = ({ contentSize, contentOffset, layoutMeasurement }) =>
  contentSize.height - contentOffset.y <=
  layoutMeasurement.height * (1 + END_THRESHOLD);

/** `timeline` is undefined if only queued messages are on the phone. */
export const MessageList = ({
  connection: { id: connectionId, member },
  timeline,
  rows,
}) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [openPhoto, setOpenPhoto] = useState(null);
  const [loadEarlier, isLoadingEarlier] = useAction(() =>
    loadEarlierMessages(connectionId),
  );
  const hasEarlier = Boolean(timeline) && hasEarlierMessages(timeline);
  const unreadMessages = timeline
    ? listUnreadMessages(timeline, getAccountId())
    : [];
  const lastQueuedId = rows.at(-1)?.outboxItem?.id;

  useOpenChat({
    connectionId,
    seenSequenceNo: isAtEnd ? unreadMessages.at(-1)?.sequenceNo : undefined,
  });

  const scrollToEnd = useCallback(
    () => listRef.current?.scrollToEnd({ animated: false }),
    [],
  );

  useEffect(() => {
    if (lastQueuedId) scrollToEnd();
  }, [lastQueuedId, scrollToEnd]);

  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow row={item} member={member} onOpenPhoto={setOpenPhoto} />
    ),
    [member],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => (row.image ? 'image' : 'text')}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={hasEarlier && isOnline ? loadEarlier : undefined}
        onStartReachedThreshold={1}
        onScroll={event => setIsAtEnd(isNearEnd(event.nativeEvent))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasEarlier || !timeline ? (
            <EarlierMessages
              isLoading={isLoadingEarlier}
              onLoad={loadEarlier}
            />
          ) : (
            <ChatIntro member={member} />
          )
        }
      />
      {!isAtEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            variant="floating"
            label={t('chat.jumpToLatest')}
            onPress={scrollToEnd}
          />
          <CountBadge
            count={unreadMessages.length}
            style={styles.unreadBadge}
          />
        </View>
      )}
      {openPhoto && (
        <PhotoViewer {...openPhoto} onClose={() => setOpenPhoto(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter },
  jumpButton: { position: 'absolute', right: SPACE.gutter, bottom: SPACE.sm },
  unreadBadge: {
    position: 'absolute',
    top: -SPACE.sm,
    right: -SPACE.xs,
    pointerEvents: 'none',
  },
});
