import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';
import {
  formatRelativeDay,
  formatTime,
  formatWeekday,
  toLocalDate,
} from '../../i18n/formatDates';

const DAYS_PER_WEEK = 7;
const OWN_TURN_ICONS = { capture: 'camera', review: 'eye' };

/** The time today, the weekday within a week, and otherwise the day. */
export const formatActivityTime = instant => {
  const ageDays = differenceInCalendarDays(new Date(), toLocalDate(instant));
  if (ageDays <= 0) return formatTime(instant);
  return ageDays > 1 && ageDays < DAYS_PER_WEEK
    ? formatWeekday(instant)
    : formatRelativeDay(instant);
};

const describeGate = ({ stage }) => {
  const text = t(`connections.gateStages.${stage}`);
  const icon = OWN_TURN_ICONS[stage];
  return icon
    ? { text, icon, color: 'primary', needsAttention: true }
    : { text, icon: 'time-outline', color: 'muted' };
};

const describeChat = ({ lastMessage, unreadCount }) => {
  if (!lastMessage)
    return {
      text: t('connections.sayHello'),
      icon: 'shield-checkmark',
      color: 'success',
    };
  const preview =
    lastMessage.preview.replace(/\s+/g, ' ') || t('connections.photo');
  return {
    text: lastMessage.isOwn
      ? t('connections.ownMessage', { preview })
      : preview,
    icon: lastMessage.hasImage ? 'image-outline' : undefined,
    color: unreadCount > 0 ? 'ink' : 'muted',
    needsAttention: unreadCount > 0,
  };
};

/** Returns `{ text, color, icon?, needsAttention? }` for the second line of a row. */
export const describeConversation = connection => {
  if (connection.state === 'selfiePending')
    return describeGate(connection.gate);
  if (connection.state === 'verified') return describeChat(connection);
  return { text: t('connections.ended.rowStatus'), color: 'muted' };
};
