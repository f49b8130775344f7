import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

// A `value` is a calendar date, an ISO instant or epoch milliseconds. parseISO reads a calendar date
// as local midnight, so it shows the same day in every time zone.
export const toLocalDate = value =>
  typeof value === 'string' ? parseISO(value) : new Date(value);

const formatValue = (value, patternName) =>
  format(toLocalDate(value), t(`dates.patterns.${patternName}`));

export const toCalendarDate = date => format(date, 'yyyy-MM-dd');

export const getDeviceDate = () => toCalendarDate(new Date());

export const formatFullDate = value => formatValue(value, 'fullDate');

/** "3 May", with the year if it is not the current one. */
export const formatDate = value =>
  formatValue(value, isThisYear(toLocalDate(value)) ? 'dayMonth' : 'fullDate');

/** "May", with the year if it is not the current one. `value` may also be YYYY-MM. */
export const formatMonth = value =>
  formatValue(value, isThisYear(toLocalDate(value)) ? 'month' : 'monthYear');

export const formatWeekday = value => formatValue(value, 'weekday');

export const formatTime = value => formatValue(value, 'time');

const findRelativeDayName = date => {
  if (isToday(date)) return 'today';
  if (isYesterday(date)) return 'yesterday';
  return isTomorrow(date) ? 'tomorrow' : 'other';
};

/** "Today", "Yesterday", "Tomorrow" or the date. */
export const formatRelativeDay = value =>
  t(`dates.day.${findRelativeDayName(toLocalDate(value))}`, {
    date: formatDate(value),
  });

/** "today at 14:02", for use inside a sentence. */
export const formatDayAndTime = value =>
  t(`dates.dayAndTime.${findRelativeDayName(toLocalDate(value))}`, {
    date: formatDate(value),
    time: formatTime(value),
  });

/** "1–5 June" or "28 May – 2 June", for two calendar dates. */
export const formatDateRange = (startDate, endDate) => {
  if (startDate === endDate) return formatDate(endDate);
  if (startDate.slice(0, 7) === endDate.slice(0, 7))
    return t('dates.shortRange', {
      start: formatValue(startDate, 'day'),
      end: formatDate(endDate),
    });
  if (startDate.slice(0, 4) === endDate.slice(0, 4))
    return t('dates.range', {
      start: formatValue(startDate, 'dayMonth'),
      end: formatDate(endDate),
    });
  return t('dates.range', {
    start: formatFullDate(startDate),
    end: formatFullDate(endDate),
  });
};
