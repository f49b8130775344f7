import { ChatEffects } from './ChatEffects';

export default { MemberEffects: ChatEffects };
