import { countDays, isCalendarDate } from '../dates.js';
import { fields, yup } from './fields.js';

export const TRIP_PURPOSES = ['leisure', 'business'];
export const TRIP_VISIBILITIES = ['public', 'connections', 'private'];
export const MAX_TRIP_DAY_COUNT = 365;
export const MIN_TRIP_DATE = '1900-01-01';
export const MAX_TRIP_DATE = '2099-12-31';
export const MAX_TRIP_COUNT = 500;
// Each upcoming trip adds one index scan to her Same destination query.
export const MAX_UPCOMING_TRIP_COUNT = 50;
export const MAX_WISH_CITY_COUNT = 10;

const tripDate = fields
  .date()
  .test(
    'supportedRange',
    { code: 'date' },
    date => !date || (date >= MIN_TRIP_DATE && date <= MAX_TRIP_DATE),
  );

// A missing or malformed date has its own error, so the length tests skip it.
const createDayCountTest =
  isValidDayCount =>
  (endDate, { parent: { startDate } }) =>
    ![startDate, endDate].every(isCalendarDate) ||
    isValidDayCount(countDays(startDate, endDate));

export const tripSchema = yup.object({
  cityId: fields.id().required({ code: 'city' }),
  startDate: tripDate.required({ code: 'startDateRequired' }),
  endDate: tripDate
    .required({ code: 'endDateRequired' })
    .test(
      'minDayCount',
      { code: 'endBeforeStart' },
      createDayCountTest(dayCount => dayCount >= 1),
    )
    .test(
      'maxDayCount',
      { code: 'tripTooLong', max: MAX_TRIP_DAY_COUNT },
      createDayCountTest(dayCount => dayCount <= MAX_TRIP_DAY_COUNT),
    ),
  purpose: fields.choice(TRIP_PURPOSES).required(),
  visibility: fields
    .choice(TRIP_VISIBILITIES)
    .required({ code: 'visibilityRequired' }),
});
