import { TripGuideLoader } from './components/TripGuideLoader';
import strings from './en.json';
import { City } from './screens/City';
import { CitySearch } from './screens/CitySearch';
import { Essentials } from './screens/Essentials';
import { GuideLibrary } from './screens/GuideLibrary';
import { Guides } from './screens/Guides';
import { LargeText } from './screens/LargeText';
import { Neighborhood } from './screens/Neighborhood';
import { Place } from './screens/Place';
import { SavedPlaces } from './screens/SavedPlaces';
import { sendSavedPlace } from './store/useSavedPlaces';

export default {
  strings,
  tab: { name: 'Guides', icon: 'map', component: Guides },
  screens: {
    everyone: {
      GuideLibrary,
      City,
      CitySearch,
      Place,
      Neighborhood,
      Essentials,
      LargeText,
    },
    member: { SavedPlaces },
  },
  MemberEffects: TripGuideLoader,
  outboxSenders: { savedPlace: sendSavedPlace },
};
