import strings from './en.json';
import { BlockedMembers } from './screens/BlockedMembers';
import { Report } from './screens/Report';
import { Suspended } from './screens/Suspended';
import { WarningEffects } from './WarningEffects';

export default {
  strings,
  screens: { member: { Report, BlockedMembers }, suspended: { Suspended } },
  MemberEffects: WarningEffects,
};
