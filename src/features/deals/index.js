import { DealEffects } from './DealEffects';
import strings from './en.json';
import { CityDeals } from './screens/CityDeals';
import { DealForm } from './screens/DealForm';
import { Deals } from './screens/Deals';
import { EditorDeals } from './screens/EditorDeals';

export default {
  strings,
  tab: { name: 'Deals', icon: 'pricetags', component: Deals },
  screens: { member: { CityDeals }, editor: { EditorDeals, DealForm } },
  MemberEffects: DealEffects,
};
