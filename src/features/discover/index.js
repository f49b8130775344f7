import strings from './en.json';
import { Discover } from './screens/Discover';

export default {
  strings,
  tab: { name: 'Discover', icon: 'compass', component: Discover },
};
