import fc from 'fast-check';
import { buildMessageRows } from '../../src/features/chat/messageRows';
import {
  appendMessage,
  applyReadReceipt,
  mergePage,
} from '../../src/features/chat/timeline';

const buildPage = (first, last) => ({
  messages: Array.from({ length: last - first + 1 }, (_, index) => ({
    sequenceNo: first + index,
  })),
  readPositions: { ana: 0, bea: 0 },
});

describe('a timeline', () => {
  test('stays consecutive under any order of events and pages', () => {
    const steps = fc.array(
      fc.record({
        isPage: fc.boolean(),
        sequenceNo: fc.integer({ min: 1, max: 20 }),
      }),
      { maxLength: 40, size: 'max' },
    );
    fc.assert(
      fc.property(steps, generatedSteps => {
        const { messages } = generatedSteps.reduce(
          (timeline, { isPage, sequenceNo }) =>
            isPage
              ? mergePage(timeline, buildPage(sequenceNo, sequenceNo + 3))
              : appendMessage(timeline, { sequenceNo }),
          buildPage(1, 1),
        );
        expect(messages).toEqual(
          buildPage(messages[0].sequenceNo, messages.at(-1).sequenceNo)
            .messages,
        );
      }),
      { seed: 20270601 },
    );
  });

  test.each([
    ['an adjacent older page', [5, 8], [1, 4], [1, 8]],
    ['an overlapping newer page', [1, 5], [4, 8], [1, 8]],
    ['an outdated page', [1, 8], [3, 6], [1, 8]],
    ['a newer page after a gap', [1, 3], [6, 8], [6, 8]],
    ['an older page before a gap', [6, 8], [1, 3], [6, 8]],
  ])('merges %s', (_description, timelineRange, pageRange, expectedRange) => {
    expect(
      mergePage(buildPage(...timelineRange), buildPage(...pageRange)),
    ).toEqual(buildPage(...expectedRange));
  });

  test('ignores a receipt that arrives after a later one', () => {
    const timeline = [5, 3].reduce(
      (current, sequenceNo) =>
        applyReadReceipt(current, { readerId: 'bea', sequenceNo }),
      buildPage(1, 5),
    );
    expect(timeline.readPositions.bea).toBe(5);
  });
});

describe('message rows', () => {
  const buildRows = (entries, readPosition = 0) =>
    buildMessageRows({
      partnerId: 'bea',
      outboxItems: [],
      timeline: {
        readPositions: { bea: readPosition },
        messages: entries.map(([senderId, localTime], index) => ({
          id: String(index),
          sequenceNo: index + 1,
          senderId,
          sentAt: new Date(localTime).toISOString(),
        })),
      },
    });

  test('start a new day at the phone’s midnight', () => {
    const rows = buildRows([
      ['ana', '2027-06-01T23:58'],
      ['ana', '2027-06-01T23:59'],
      ['ana', '2027-06-02T00:00'],
    ]);
    expect(rows.map(row => row.startsDay)).toEqual([true, false, true]);
  });

  test('end a group at a pause or a change of sender', () => {
    const rows = buildRows([
      ['ana', '2027-06-01T10:00'],
      ['ana', '2027-06-01T10:01'],
      ['ana', '2027-06-01T10:30'],
      ['bea', '2027-06-01T10:31'],
    ]);
    expect(rows.map(row => row.endsGroup)).toEqual([false, true, true, true]);
  });

  test('show where her reading stopped', () => {
    const rows = buildRows(
      [
        ['ana', '2027-06-01T10:00'],
        ['ana', '2027-06-01T10:01'],
      ],
      1,
    );
    expect(rows).toMatchObject([
      { status: 'read', endsGroup: true },
      { status: 'sent', endsGroup: true },
    ]);
  });
});
