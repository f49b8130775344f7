// Calendar dates are YYYY-MM-DD strings. Arithmetic is in UTC, so the host time zone has no effect.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toUtcDate = instant =>
  new Date(instant).toISOString().slice(0, 10);

export const isCalendarDate = text =>
  /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  toUtcDate(Date.parse(text)) === text;

export const addDays = (date, dayCount) =>
  toUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** Counts the days from `startDate` to `endDate`, both included. */
export const countDays = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;

export const calculateAge = (birthDate, today) => {
  const yearDifference =
    Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
};
