import strings from './en.json';
import { TripForm } from './screens/TripForm';
import { Trips } from './screens/Trips';
import { WishCities } from './screens/WishCities';

export default {
  strings,
  screens: { member: { Trips, TripForm, WishCities } },
};
