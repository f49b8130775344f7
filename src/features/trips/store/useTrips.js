import { addDays } from '../../../../common/dates';
import { getDeviceDate } from '../../../i18n/formatDates';
import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import { useIsMember } from '../../../services/session';

/** Her own trips, ordered by start date. */
export const useTrips = createResource({
  name: 'trips',
  load: async () => (await getApi().get('/v1/trips')).trips,
});

/** Returns `upcomingTrips`, soonest first and including current ones, and `pastTrips`, latest first. */
export const groupTrips = trips => {
  // A stored isPast becomes stale offline. The margin of one day covers the destination's time zone.
  const earliestEndDate = addDays(getDeviceDate(), -1);
  const hasEnded = trip => trip.isPast || trip.endDate < earliestEndDate;
  return {
    upcomingTrips: trips.filter(trip => !hasEnded(trip)),
    pastTrips: trips.filter(hasEnded).reverse(),
  };
};

/** Returns her current or next trip, or null. Loads nothing unless a member is signed in. */
export const useNextTrip = () => {
  const { data: trips = [] } = useTrips(useIsMember() ? '' : null);
  return groupTrips(trips).upcomingTrips[0] ?? null;
};

const omitTrip = (trips, tripId) => trips.filter(trip => trip.id !== tripId);

export const saveTrip = async (tripId, values) => {
  const { trip } = await getApi().put(`/v1/trips/${tripId}`, values);
  await useTrips.update(
    '',
    trips =>
      trips &&
      [...omitTrip(trips, tripId), trip].sort((first, second) =>
        first.startDate.localeCompare(second.startDate),
      ),
  );
};

export const deleteTrip = async tripId => {
  await getApi().delete(`/v1/trips/${tripId}`);
  await useTrips.update('', trips => trips && omitTrip(trips, tripId));
};
