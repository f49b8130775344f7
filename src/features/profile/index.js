import strings from './en.json';
import { EditProfile } from './screens/EditProfile';
import { Member } from './screens/Member';
import { Profile } from './screens/Profile';

export default {
  strings,
  tab: { name: 'Profile', icon: 'person', component: Profile },
  screens: { member: { Member, EditProfile } },
};
