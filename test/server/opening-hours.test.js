import { jest } from '@jest/globals';
import { countries } from 'countries-list';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { DAY_MS, MINUTE_MS } from '../../common/dates.js';
import {
  getCityMinute,
  getDayIntervals,
  getOpeningStatus,
} from '../../common/schedule.js';
import { compileHours } from '../../server/features/guides/compileHours.js';
import { HOLIDAY_COUNTRY_CODES } from '../../server/features/guides/holidayCountries.js';
import { getUtcOffsetMinutes, listUtcOffsets } from '../../server/time.js';

const BUILD_TIME = new Date('2027-01-15T00:00:00Z');

const toCityMinute = wallClock => Date.parse(`${wallClock}Z`) / MINUTE_MS;

const getStatus = (hours, wallClock, countryCode = 'IT') =>
  getOpeningStatus(
    compileHours(hours, { countryCode, now: BUILD_TIME }),
    toCityMinute(wallClock),
  );

// 2027-06-06 is a Sunday.
test.each([
  [
    'Tu-Sa 10:00-19:00; Su,PH off',
    '2027-06-06T12:00',
    false,
    '2027-06-08T10:00',
  ],
  ['Mo-Sa 19:00-02:00', '2027-06-06T01:00', true, '2027-06-06T02:00'],
  ['Mo-Sa 19:00-02:00', '2027-06-07T01:00', false, '2027-06-07T19:00'],
  ['12:00-15:00,19:00-23:00', '2027-06-07T16:00', false, '2027-06-07T19:00'],
  ['12:00-15:00', '2027-06-07T12:00', true, '2027-06-07T15:00'],
  ['12:00-15:00', '2027-06-07T15:00', false, '2027-06-08T12:00'],
  ['Mo-Fr 00:00-24:00', '2027-06-08T09:00', true, '2027-06-12T00:00'],
  [
    'Nov-Mar 09:00-17:00; Apr-Oct 09:00-20:00',
    '2027-08-02T18:00',
    true,
    '2027-08-02T20:00',
  ],
  [
    'Tu-Sa 10:00-19:00; Su,PH off',
    '2027-06-02T12:00',
    false,
    '2027-06-03T10:00',
  ],
])('%s at %s: open is %s until %s', (hours, wallClock, isOpen, changeTime) => {
  expect(getStatus(hours, wallClock)).toEqual({
    isOpen,
    changeMinute: toCityMinute(changeTime),
  });
});

test.each([
  ['Su 20:00-24:00; Mo 00:00-10:00', [[1200, 1440]], [[0, 600]]],
  ['Su 20:00-06:00', [[1200, 1800]], []],
])('%s lists %j on Sunday and %j on Monday', (hours, ...expectedIntervals) => {
  const schedule = compileHours(hours, { countryCode: 'IT', now: BUILD_TIME });
  const sunday = Date.parse('2027-06-06') / DAY_MS;
  expect(
    [sunday, sunday + 1].map(day => getDayIntervals(schedule, day)),
  ).toEqual(expectedIntervals);
});

test('24/7 has no closing time', () => {
  expect(getStatus('24/7', '2027-06-06T03:00')).toEqual({
    isOpen: true,
    changeMinute: null,
  });
});

test.each([
  null,
  '',
  'ask at the bar',
  '25:99-x',
  '18:00+',
  'sunrise-sunset',
  'Mo-Fr',
  'Mo 09:00-17:00 "by appointment"',
])('%j is neither open nor closed', hours => {
  expect(getStatus(hours, '2027-06-07T12:00')).toBeNull();
});

test('seasonal hours are unknown after the covered year', () => {
  expect(getStatus('Apr-Oct 09:00-20:00', '2028-08-02T12:00')).toBeNull();
});

test.each([
  ['Tu-Sa 10:00-19:00; Su,PH off', 'Tu-Sa 10:00-19:00'],
  ['Mo-Fr 09:00-18:00; PH,Sa 10:00-14:00', 'Mo-Fr 09:00-18:00; Sa 10:00-14:00'],
  ['Mo-Fr 09:00-18:00, PH 10:00-14:00', 'Mo-Fr 09:00-18:00'],
])(
  'without a holiday calendar, %s reads as %s and is marked',
  (hours, ordinaryHours) => {
    const options = { countryCode: 'KR', now: BUILD_TIME };
    expect(compileHours(hours, options)).toEqual({
      ...compileHours(ordinaryHours, options),
      ignoresHolidays: true,
    });
  },
);

describe('holiday calendars', () => {
  let errorSpy;
  beforeEach(() => {
    errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => errorSpy.mockRestore());

  const canParseHolidays = countryCode => {
    const address = { country_code: countryCode.toLowerCase(), state: '' };
    try {
      return Boolean(new OpeningHours('PH off', { address }));
    } catch {
      return false;
    }
  };

  test('the listed countries are those that the parser supports', () => {
    expect(HOLIDAY_COUNTRY_CODES).toEqual(
      new Set(Object.keys(countries).filter(canParseHolidays)),
    );
  });

  test('a country without one prints no error', () => {
    compileHours('Mo-Fr 09:00-18:00; PH off', {
      countryCode: 'KE',
      now: BUILD_TIME,
    });
    expect(errorSpy).not.toHaveBeenCalled();
  });
});

test('a schedule agrees with the parser at any minute of the covered year', () => {
  const time = fc
    .integer({ min: 0, max: 47 })
    .map(
      index =>
        `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
    );
  const rule = fc
    .tuple(
      fc.constantFrom('', 'Apr-Oct ', 'Dec '),
      fc.constantFrom('Mo-Fr', 'Sa,Su', 'We', 'Fr-Mo', 'Su,PH'),
      time,
      time,
    )
    .map(([months, days, start, end]) => `${months}${days} ${start}-${end}`);
  const minuteOfYear = fc.integer({
    min: toCityMinute('2027-01-15T00:00'),
    max: toCityMinute('2027-12-31T00:00'),
  });

  fc.assert(
    fc.property(
      fc.array(rule, { minLength: 1, maxLength: 3 }),
      fc.array(minuteOfYear, { minLength: 20 }),
      (rules, cityMinutes) => {
        const hours = rules.join('; ');
        const schedule = compileHours(hours, {
          countryCode: 'IT',
          now: BUILD_TIME,
        });
        const parsedHours = new OpeningHours(hours, {
          address: { country_code: 'it', state: '' },
        });
        for (const cityMinute of cityMinutes) {
          expect(getOpeningStatus(schedule, cityMinute).isOpen).toBe(
            parsedHours.getState(new Date(1970, 0, 1, 0, cityMinute)),
          );
        }
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test.each([
  'Europe/Lisbon',
  'Asia/Seoul',
  'America/St_Johns',
  'Australia/Lord_Howe',
])('the offsets of %s give its wall clock for three years', timeZone => {
  const startMs = BUILD_TIME.getTime();
  const offsets = listUtcOffsets(timeZone, { startMs, dayCount: 1095 });
  const transitionInstants = offsets
    .slice(1)
    .flatMap(([fromMs]) => [fromMs - 1, fromMs]);
  const randomInstants = fc.sample(
    fc.integer({ min: startMs, max: startMs + 1095 * DAY_MS }),
    { seed: 1 },
  );
  for (const instant of [...transitionInstants, ...randomInstants]) {
    expect(getCityMinute(offsets, instant)).toBe(
      Math.floor(instant / MINUTE_MS) + getUtcOffsetMinutes(instant, timeZone),
    );
  }
});
