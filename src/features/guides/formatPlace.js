import { t } from 'i18next';
import { DAY_MS, toUtcDate } from '../../../common/dates';
import { measureDistanceMeters } from '../../../common/geo';
import {
  DAY_MINUTES,
  getDayNumber,
  getOpeningStatus,
} from '../../../common/schedule';
import { formatWeekday } from '../../i18n/formatDates';

const CLOSING_SOON_MINUTES = 45;

const padNumber = number => String(number).padStart(2, '0');

export const formatClock = minute =>
  `${padNumber(Math.floor((minute % DAY_MINUTES) / 60))}:${padNumber(minute % 60)}`;

export const formatDayName = dayNumber =>
  formatWeekday(toUtcDate(dayNumber * DAY_MS));

/** Returns `{ label, detail, color }`, such as "Open" and "until 02:00". */
export const describeOpeningStatus = (schedule, cityMinute) => {
  const status = getOpeningStatus(schedule, cityMinute);
  if (!status)
    return { detail: t(schedule ? 'hours.outdated' : 'hours.notListed') };

  const { isOpen, changeMinute } = status;
  const state = isOpen ? 'open' : 'closed';
  const label = t(`hours.${state}.label`);
  const color = isOpen ? 'success' : 'error';
  if (changeMinute === null)
    return { label, color, detail: t(`hours.${state}.allWeek`) };

  const minutesLeft = changeMinute - cityMinute;
  const isSoon = isOpen
    ? minutesLeft < DAY_MINUTES
    : getDayNumber(changeMinute) === getDayNumber(cityMinute);
  return {
    label,
    color: isOpen && minutesLeft <= CLOSING_SOON_MINUTES ? 'notice' : color,
    detail: t(`hours.${state}.${isSoon ? 'time' : 'dayAndTime'}`, {
      time: formatClock(changeMinute),
      day: isSoon ? null : formatDayName(getDayNumber(changeMinute)),
    }),
  };
};

export const formatDistance = (position, place) => {
  const meters = Math.round(measureDistanceMeters(position, place) / 10) * 10;
  if (meters < 1000) return t('place.meters', { distance: meters });
  return t('place.kilometers', {
    distance: (meters / 1000).toFixed(meters < 10_000 ? 1 : 0),
  });
};
