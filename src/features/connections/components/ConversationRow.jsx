import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { CountBadge } from '../../../components/CountBadge';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, RADIUS, SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import {
  describeConversation,
  formatActivityTime,
} from '../describeConversation';
import { openConversation } from '../store/connectionActions';

const AVATAR_SIZE = 58;

export const ConversationRow = ({ connection }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { member, activeAt, lastMessage, unreadCount } = connection;
  const { text, icon, color, needsAttention } =
    describeConversation(connection);
  const title = member?.displayName ?? t('connections.ended.rowTitle');
  const time = activeAt && formatActivityTime(activeAt);

  return (
    <Touchable
      aria-label={joinDetails(
        title,
        text,
        unreadCount && t('connections.unread', { count: unreadCount }),
        time,
      )}
      onPress={() => openConversation(navigation, connection)}
      style={styles.row}
    >
      {member ? (
        <Avatar key={member.id} member={member} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.emptyAvatar}>
          <Icon name="person" size={24} color="outline" />
        </View>
      )}
      <Column fill gap="xs" style={styles.content}>
        <Row>
          <Row fill gap="xs">
            <Text variant="subheading" numberOfLines={1} style={styles.text}>
              {title}
            </Text>
            {lastMessage && (
              <Icon name="shield-checkmark" size={14} color="success" />
            )}
          </Row>
          <Text variant="caption" color={needsAttention ? 'primary' : 'muted'}>
            {time}
          </Text>
        </Row>
        <Row>
          <Row fill gap="xs">
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text
              variant={needsAttention ? 'label' : 'body'}
              color={color}
              numberOfLines={1}
              style={styles.text}
            >
              {text}
            </Text>
          </Row>
          <CountBadge count={unreadCount} />
          {needsAttention && !unreadCount && <View style={styles.dot} />}
        </Row>
      </Column>
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
  content: {
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  text: { flexShrink: 1 },
  dot: {
    width: 10,
    height: 10,
    marginHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
