import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';
import { DAY_MS, MINUTE_MS } from '../../../common/dates.js';
import {
  DAY_MINUTES,
  getDayNumber,
  SEQUENCE_RADIX,
} from '../../../common/schedule.js';
import { HOLIDAY_COUNTRY_CODES } from './holidayCountries.js';

// opening_hours evaluates in the process time zone, whose daylight saving gaps would shift intervals.
process.env.TZ = 'UTC';

const COVERED_DAY_COUNT = 370;
const MAX_OVERNIGHT_END_MINUTE = DAY_MINUTES + 6 * 60;
const MAX_CACHE_SIZE = 20_000;
// Without a position the library substitutes fixed times for these.
const SOLAR_TIME = /sunrise|sunset|dawn|dusk/i;
// The library reads a value without any time, such as "Mo-Fr", as open all day.
const EXPLICIT_TIME = /\d\s*(:|\.|h|am|pm|-|–)\s*\d|\d\s*[ap]m|24\s*\/\s*7/i;

const schedulesByKey = new LRUCache({ max: MAX_CACHE_SIZE });

const parseHours = (hours, countryCode) =>
  new OpeningHours(hours, {
    address: { country_code: countryCode.toLowerCase(), state: '' },
  });

/** Removes `selector` (PH or SH) from weekday lists, and the rules that apply to it alone. */
const removeHolidaySelector = (hours, selector) =>
  hours
    .replace(
      new RegExp(
        `\\b${selector}\\s*,\\s*|(?<=Mo|Tu|We|Th|Fr|Sa|Su|\\])\\s*,\\s*${selector}\\b(?! [+-]\\d)`,
        'g',
      ),
      '',
    )
    .split(new RegExp(`;|,\\s*(?=${selector}\\b)`))
    .filter(rule => !rule.includes(selector))
    .join(';');

const toLocalMidnight = dayNumber => new Date(1970, 0, 1 + dayNumber);

const toWallClockMinute = date =>
  date.getTime() / MINUTE_MS - date.getTimezoneOffset();

const groupIntervalsByDay = (intervals, { firstDay, dayCount }) => {
  const days = Array.from({ length: dayCount }, () => []);
  for (const [from, to] of intervals) {
    let startMinute = toWallClockMinute(from);
    const endMinute = toWallClockMinute(to);
    while (startMinute < endMinute) {
      const midnight = getDayNumber(startMinute) * DAY_MINUTES;
      // A night that ends by 06:00 stays with its first day. A longer interval is split at midnight,
      // so that a day with daytime hours is never listed as closed.
      const belongsToOneDay =
        endMinute - startMinute < DAY_MINUTES &&
        endMinute - midnight <= MAX_OVERNIGHT_END_MINUTE;
      const partEndMinute = belongsToOneDay
        ? endMinute
        : midnight + DAY_MINUTES;
      days[getDayNumber(startMinute) - firstDay]?.push([
        startMinute - midnight,
        partEndMinute - midnight,
      ]);
      startMinute = partEndMinute;
    }
  }
  return days;
};

const evaluateHours = (hours, { countryCode, firstDay }) => {
  const withoutSchoolHolidays = removeHolidaySelector(hours, 'SH');
  const supportedHours =
    !hours.includes('PH') || HOLIDAY_COUNTRY_CODES.has(countryCode)
      ? withoutSchoolHolidays
      : removeHolidaySelector(withoutSchoolHolidays, 'PH');
  const parsedHours = parseHours(supportedHours, countryCode);
  const isWeekly = parsedHours.isWeekStable();
  const dayCount = isWeekly ? 7 : COVERED_DAY_COUNT;
  const intervals = parsedHours.getOpenIntervals(
    toLocalMidnight(firstDay - 2),
    toLocalMidnight(firstDay + dayCount + 2),
  );
  if (intervals.some(([, , isUnknown]) => isUnknown)) return null;

  const dayKeys = groupIntervalsByDay(intervals, { firstDay, dayCount }).map(
    day => JSON.stringify(day),
  );
  const patternKeys = [...new Set(dayKeys)];
  if (patternKeys.length > SEQUENCE_RADIX) return null;
  return {
    firstDay,
    isWeekly,
    patterns: patternKeys.map(key => JSON.parse(key)),
    sequence: dayKeys
      .map(key => patternKeys.indexOf(key).toString(SEQUENCE_RADIX))
      .join(''),
    ignoresHolidays: supportedHours !== hours || undefined,
  };
};

/** The first day that a guide built at `now` covers. It changes once a month. */
export const getFirstCoveredDay = now =>
  Date.UTC(now.getUTCFullYear(), now.getUTCMonth()) / DAY_MS - 2;

/** Compiles an OpenStreetMap `hours` value to a schedule. Returns null if it is invalid or indefinite. */
export const compileHours = (hours, { countryCode, now }) => {
  if (!hours || SOLAR_TIME.test(hours) || !EXPLICIT_TIME.test(hours))
    return null;
  const firstDay = getFirstCoveredDay(now);
  const cacheKey = `${countryCode}:${firstDay}:${hours}`;
  if (!schedulesByKey.has(cacheKey)) {
    try {
      schedulesByKey.set(
        cacheKey,
        evaluateHours(hours, { countryCode, firstDay }),
      );
    } catch {
      schedulesByKey.set(cacheKey, null);
    }
  }
  return schedulesByKey.get(cacheKey);
};
