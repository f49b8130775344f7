// A reference implementation of the matching rules. It shares no matching code with the server.
import { addDays } from '../../../common/dates.js';

const calculateScore = (viewer, member) => {
  if (!viewer.axes || !member.axes) return null;
  const differences = viewer.axes.map((value, index) =>
    Math.abs(value - member.axes[index]),
  );
  const meanDifference =
    differences.reduce((sum, difference) => sum + difference) /
    differences.length;
  return Math.round(100 - meanDifference);
};

const listTripDates = ({ startDate, dayCount }) =>
  Array.from({ length: dayCount }, (_value, index) =>
    addDays(startDate, index),
  );

const findSwap = (viewer, member) =>
  viewer.wishCities.includes(member.homeCity) &&
  member.wishCities.includes(viewer.homeCity)
    ? { cityId: member.homeCity.id, dates: [] }
    : undefined;

const findSharedDays = (viewer, member, now) => {
  const isVisible = ({ visibility }) =>
    visibility === 'public' ||
    (visibility === 'connections' && member.connectionState === 'verified');
  const overlaps = [];
  for (const ownTrip of viewer.trips.filter(isVisible)) {
    const today = now.toLocaleDateString('sv-SE', {
      timeZone: ownTrip.city.timeZone,
    });
    for (const otherTrip of member.trips.filter(isVisible)) {
      const dates = listTripDates(ownTrip).filter(
        date => date >= today && listTripDates(otherTrip).includes(date),
      );
      if (ownTrip.city === otherTrip.city && dates.length > 0)
        overlaps.push({ cityId: ownTrip.city.id, dates });
    }
  }
  return overlaps.sort(
    (first, second) =>
      second.dates.length - first.dates.length ||
      first.dates[0].localeCompare(second.dates[0]) ||
      first.cityId.localeCompare(second.cityId),
  )[0];
};

/** Returns the expected cards of `segment` in order, as `{ id, score, cityId, startDate, endDate }`. */
export const listExpectedCards = ({ viewer, members, now }, segment) => {
  const findMatch = segment === 'swaps' ? findSwap : findSharedDays;
  return members
    .filter(member => member.hiddenReason === null)
    .map(member => ({
      id: member.id,
      score: calculateScore(viewer, member),
      match: findMatch(viewer, member, now),
    }))
    .filter(card => card.match)
    .sort(
      (first, second) =>
        (second.score ?? -1) - (first.score ?? -1) ||
        second.match.dates.length - first.match.dates.length ||
        first.id.localeCompare(second.id),
    )
    .map(({ id, score, match: { cityId, dates } }) => ({
      id,
      score,
      cityId,
      startDate: dates[0],
      endDate: dates.at(-1),
    }));
};
