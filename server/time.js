import { DAY_MS, MINUTE_MS, toUtcDate } from '../common/dates.js';

export const systemClock = { now: () => new Date() };

const offsetFormatters = new Map();

export const getUtcOffsetMinutes = (instant, timeZone) => {
  if (!offsetFormatters.has(timeZone)) {
    offsetFormatters.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        timeZoneName: 'longOffset',
      }),
    );
  }
  const [, sign, hours = 0, minutes = 0] = offsetFormatters
    .get(timeZone)
    .format(instant)
    .match(/GMT(?:([+-])(\d\d):(\d\d))?/);
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -magnitude : magnitude;
};

/** Returns the calendar date in `timeZone` at the Date `now`. */
export const getLocalDate = (now, timeZone) =>
  toUtcDate(now.getTime() + getUtcOffsetMinutes(now, timeZone) * MINUTE_MS);

const TRANSITION_STEP_MS = 15 * MINUTE_MS;

/** Lists `[fromMs, offsetMinutes]` for `timeZone`, from `startMs` for `dayCount` days. */
export const listUtcOffsets = (timeZone, { startMs, dayCount }) => {
  const offsets = [[startMs, getUtcOffsetMinutes(startMs, timeZone)]];
  for (let dayIndex = 1; dayIndex <= dayCount; dayIndex++) {
    let fromMs = startMs + dayIndex * DAY_MS;
    const offsetMinutes = getUtcOffsetMinutes(fromMs, timeZone);
    if (offsetMinutes === offsets.at(-1)[1]) continue;
    while (
      getUtcOffsetMinutes(fromMs - TRANSITION_STEP_MS, timeZone) ===
      offsetMinutes
    )
      fromMs -= TRANSITION_STEP_MS;
    offsets.push([fromMs, offsetMinutes]);
  }
  return offsets;
};
