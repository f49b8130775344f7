import { groupTrips, useTrips } from '../../trips/store/useTrips';
import { useFeaturedCities, useGuide } from '../store/useGuide';
import { useSavedPlaces } from '../store/useSavedPlaces';

// The trip in progress and the one after it, because she can travel on without a connection.
const STORED_TRIP_COUNT = 2;

const GuideLoader = ({ cityId }) => {
  useGuide(cityId);
  return null;
};

/** Stores what the Guides tab needs offline, even if she never opens it. */
export const TripGuideLoader = () => {
  useFeaturedCities();
  useSavedPlaces();
  const { data: trips = [] } = useTrips();
  return groupTrips(trips)
    .upcomingTrips.filter(trip => trip.city.featured)
    .slice(0, STORED_TRIP_COUNT)
    .map(trip => <GuideLoader key={trip.id} cityId={trip.city.id} />);
};
