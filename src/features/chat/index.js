import { ChatEffects } from './ChatEffects';
import strings from './en.json';
import { sendQueuedMessage } from './store/outgoingMessages';

export default {
  strings,
  outboxSenders: { message: sendQueuedMessage },
  MemberEffects: ChatEffects,
};
