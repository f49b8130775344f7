import {
  addDays,
  DAY_MS,
  MINUTE_MS,
  toUtcDate,
} from '../../../common/dates.js';
import { getLocalDate, getUtcOffsetMinutes } from '../../time.js';

/** The earliest calendar date in any time zone at `now`. Queries use it as an index bound. */
export const getEarliestLocalDate = now => addDays(toUtcDate(now), -1);

export const isExpired = ({ validUntil, timeZone }, now) =>
  validUntil < getLocalDate(now, timeZone);

/** Returns the first instant at which `isExpired` is true for `deal`. */
export const calculateExpiry = deal => {
  const utcMidnightMs = Date.parse(deal.validUntil) + DAY_MS;
  // The UTC offset can change around local midnight, so the offsets before and after are both tried.
  return [utcMidnightMs - DAY_MS, utcMidnightMs + DAY_MS]
    .map(instantMs => getUtcOffsetMinutes(instantMs, deal.timeZone))
    .map(offsetMinutes => new Date(utcMidnightMs - offsetMinutes * MINUTE_MS))
    .sort((first, second) => first - second)
    .find(instant => isExpired(deal, instant));
};
