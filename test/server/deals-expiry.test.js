import fc from 'fast-check';
import { addDays } from '../../common/dates.js';
import { calculateExpiry } from '../../server/features/deals/expiry.js';

test.each([
  ['Asia/Seoul', '2027-06-01', '2027-06-01T15:00Z'],
  ['Asia/Kathmandu', '2027-06-01', '2027-06-01T18:15Z'],
  ['Pacific/Kiritimati', '2027-06-01', '2027-06-01T10:00Z'],
  ['Pacific/Pago_Pago', '2027-06-01', '2027-06-02T11:00Z'],
  // Clocks skip from 00:00 to 01:00.
  ['America/Santiago', '2023-09-02', '2023-09-03T04:00Z'],
  // Clocks go back from 00:00 to 23:00.
  ['America/Santiago', '2023-04-01', '2023-04-02T04:00Z'],
  // Midnight occurs twice.
  ['America/Havana', '2023-11-04', '2023-11-05T04:00Z'],
])(
  'in %s, a deal valid until %s expires at %s',
  (timeZone, validUntil, expected) => {
    expect(calculateExpiry({ timeZone, validUntil })).toEqual(
      new Date(expected),
    );
  },
);

test('the local date changes at the expiry instant in every time zone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.nat(3650).map(dayCount => addDays('2027-01-01', dayCount)),
      (timeZone, validUntil) => {
        const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
        const expiryMs = calculateExpiry({ timeZone, validUntil }).getTime();
        expect([format(expiryMs - 1), format(expiryMs)]).toEqual([
          validUntil,
          addDays(validUntil, 1),
        ]);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
