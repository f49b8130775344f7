import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { useAction } from '../../../components/useAction';
import { createStyles, RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { getDevice } from '../../../services/runtime';
import { MessagePhoto } from './MessagePhoto';
import { MessageStatus } from './MessageStatus';

/** `row` comes from `buildMessageRows`. */
export const MessageRow = ({ row, member, onOpenPhoto }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { body, image, isOwn } = row;
  const name = member.displayName;
  const photoLabel = t(
    isOwn ? 'chat.message.yourPhoto' : 'chat.message.memberPhoto',
    { name },
  );
  const bubbleStyle = [
    styles.bubble,
    isOwn ? styles.ownBubble : styles.receivedBubble,
  ];

  const [copyText] = useAction(async () => {
    await getDevice().clipboard.copyText(body);
    showToast(t('chat.message.copied'));
  });

  return (
    <View style={[styles.row, row.endsGroup && styles.lastRowOfGroup]}>
      {row.startsDay && (
        <Text variant="caption" color="muted" align="center" style={styles.day}>
          {formatRelativeDay(row.time)}
        </Text>
      )}
      {image && (
        <MessagePhoto
          key={row.id}
          image={image}
          label={photoLabel}
          onPress={() => onOpenPhoto({ image, label: photoLabel })}
          style={bubbleStyle}
        />
      )}
      {body !== '' && (
        <Touchable
          role="article"
          aria-label={t(
            isOwn ? 'chat.message.fromYou' : 'chat.message.fromMember',
            { name, body },
          )}
          accessibilityActions={[
            { name: 'copy', label: t('chat.message.copy') },
          ]}
          onAccessibilityAction={copyText}
          onLongPress={copyText}
          style={[bubbleStyle, styles.textBubble, isOwn && styles.ownFill]}
        >
          <Text variant="lead" color={isOwn ? 'white' : 'ink'}>
            {body}
          </Text>
        </Touchable>
      )}
      {row.endsGroup && <MessageStatus row={row} />}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  row: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  lastRowOfGroup: { paddingBottom: SPACE.md },
  day: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  bubble: {
    maxWidth: '80%',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs },
  receivedBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs },
  textBubble: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  ownFill: { backgroundColor: colors.rose },
}));
