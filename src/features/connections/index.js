import { ConnectionEffects } from './ConnectionEffects';
import strings from './en.json';
import { Chats } from './screens/Chats';
import { Conversation } from './screens/Conversation';
import { useBadgeCount } from './store/useBadges';

const buildConversationTarget = connectionId => [
  'Conversation',
  { connectionId },
];

export default {
  strings,
  tab: { name: 'Chats', icon: 'chatbubbles', component: Chats, useBadgeCount },
  screens: { member: { Conversation } },
  pushTargets: {
    request: buildConversationTarget,
    acceptance: buildConversationTarget,
    selfie: buildConversationTarget,
    message: buildConversationTarget,
  },
  MemberEffects: ConnectionEffects,
};
