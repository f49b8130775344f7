// Reads the compact opening hours and UTC offsets in a guide. It needs no Intl time zone support.
//
// A schedule is `{ firstDay, isWeekly, patterns, sequence }`. Days are numbered from 1970-01-01.
// Character i of `sequence` is the base-36 index of the pattern of day `firstDay + i`. A pattern
// lists `[start, end]` in minutes from that day's midnight; `end` exceeds 1440 past midnight.
import { MINUTE_MS } from './dates.js';

export const DAY_MINUTES = 1440;
export const SEQUENCE_RADIX = 36;
const LOOKAHEAD_DAY_COUNT = 7;

/** Returns the city's wall clock in minutes from 1970. `utcOffsets` lists `[fromMs, offsetMinutes]`. */
export const getCityMinute = (utcOffsets, nowMs) => {
  const [, offsetMinutes] =
    utcOffsets.findLast(([fromMs]) => fromMs <= nowMs) ?? utcOffsets[0];
  return Math.floor(nowMs / MINUTE_MS) + offsetMinutes;
};

export const getDayNumber = cityMinute => Math.floor(cityMinute / DAY_MINUTES);

/** Returns the intervals that start on `dayNumber`, or null if `schedule` does not cover that day. */
export const getDayIntervals = (
  { firstDay, isWeekly, patterns, sequence },
  dayNumber,
) => {
  const dayIndex = dayNumber - firstDay;
  const patternIndex = sequence[isWeekly ? ((dayIndex % 7) + 7) % 7 : dayIndex];
  return patternIndex === undefined
    ? null
    : patterns[parseInt(patternIndex, SEQUENCE_RADIX)];
};

/**
 * Returns `{ isOpen, changeMinute }`, or null if the hours are unknown. `changeMinute` is the city
 * minute of the next closing or opening, or null if there is none within a week.
 */
export const getOpeningStatus = (schedule, cityMinute) => {
  const today = getDayNumber(cityMinute);
  if (!schedule || !getDayIntervals(schedule, today)) return null;

  const lastDay = today + LOOKAHEAD_DAY_COUNT;
  let closingMinute = null;
  for (let day = today - 1; day <= lastDay; day++) {
    for (const [start, end] of getDayIntervals(schedule, day) ?? []) {
      const startMinute = day * DAY_MINUTES + start;
      const endMinute = day * DAY_MINUTES + end;
      if (endMinute <= cityMinute) continue;
      if (startMinute > (closingMinute ?? cityMinute)) {
        return {
          isOpen: closingMinute !== null,
          changeMinute: closingMinute ?? startMinute,
        };
      }
      closingMinute = endMinute;
    }
  }
  const isOpenAllWeek = closingMinute >= (lastDay + 1) * DAY_MINUTES;
  return {
    isOpen: closingMinute !== null,
    changeMinute: isOpenAllWeek ? null : closingMinute,
  };
};
