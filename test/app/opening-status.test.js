import strings from '../../src/features/guides/en.json';
import { describeOpeningStatus } from '../../src/features/guides/formatPlace';
import { initializeI18n } from '../../src/i18n/initializeI18n';

initializeI18n([strings]);

// Day 4 is Monday, 1970-01-05.
const buildSchedule = (intervals, sequence) => ({
  firstDay: 4,
  isWeekly: true,
  patterns: [[], intervals],
  sequence,
});

test.each([
  [
    'Closed, opens Tuesday 10:00',
    buildSchedule([[600, 1140]], '0111110'),
    '2027-06-06T12:00Z',
  ],
  [
    'Open until 02:00',
    buildSchedule([[1140, 1560]], '1111110'),
    '2027-06-06T01:00Z',
  ],
  [
    'Closed, opens 19:00',
    buildSchedule([[1140, 1560]], '1111110'),
    '2027-06-07T01:00Z',
  ],
  ['Open 24 hours', buildSchedule([[0, 1440]], '1111111'), '2027-06-07T01:00Z'],
  ['Hours not listed', undefined, '2027-06-07T01:00Z'],
])('reads "%s"', (expectedText, schedule, wallClock) => {
  const { label = '', detail } = describeOpeningStatus(
    schedule,
    Date.parse(wallClock) / 60_000,
  );
  expect(label + detail).toBe(expectedText);
});
