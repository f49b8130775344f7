import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../../common/dates.js';
import { applyBlock } from '../../../server/features/blocks/applyBlock.js';
import {
  closeReport,
  insertAction,
  setSuspended,
} from '../../../server/features/moderation/decisionQueries.js';
import { saveQuizResult } from '../../../server/features/quiz/queries.js';
import {
  insertReport,
  quoteLastMessages,
} from '../../../server/features/reports/queries.js';
import { drawPortrait } from '../../art/portraits.js';
import { insertConnection } from '../insertConnection.js';
import { insertMember } from '../insertMember.js';
import { buildDemoEmail } from '../members.js';

const MESSAGE_INTERVAL_MS = 7 * MINUTE_MS;
const QUIZ_ANSWERS = [3, 3, 4, 2, 3, 4, 3, 2, 4, 3, 3, 1];

// These members have no trips or wishes, so they appear in no one's Discover.
const REPORTED_MEMBERS = {
  roxanne: {
    displayName: 'Roxanne',
    homeCity: 'barcelona',
    bio: 'I get paid to travel, and you can too. Ask me how!',
    reports: [
      {
        reporter: 'camila',
        reason: 'harassment',
        note: 'I said no twice and she keeps asking which hotel I’m in.',
        ageHours: 26,
        chat: [
          ['camila', 'Hi! Any markets I shouldn’t miss in Barcelona?'],
          ['roxanne', 'Better: my travel club. It’s only €400 to join.'],
          ['camila', 'No thank you, that’s not for me.'],
          ['roxanne', 'Which hotel are you in? I’ll bring the forms tonight.'],
          ['camila', 'Please stop asking.'],
          ['roxanne', 'Don’t be difficult. Just send me the address.'],
        ],
      },
      {
        reporter: 'niamh',
        reason: 'fake',
        note: 'She isn’t traveling anywhere. She only wants to sell a membership.',
        ageHours: 9,
      },
      {
        reporter: 'chloe',
        reason: 'other',
        note: 'She asked me for a deposit by bank transfer.',
        ageHours: 2,
      },
    ],
  },
  tamsin: {
    displayName: 'Tamsin',
    portraitSvg: drawPortrait(17),
    homeCity: 'london',
    bio: 'Wedding photographer. Night trains and strong opinions about coffee.',
    reports: [
      {
        reporter: 'lena',
        reason: 'fake',
        note: 'Her photo looks too professional.',
        ageHours: 300,
        decision: { action: 'dismiss', state: 'dismissed' },
      },
      {
        reporter: 'margaret',
        reason: 'other',
        note: 'She took my picture when we met, and won’t take it off her website.',
        ageHours: 50,
      },
    ],
  },
  vivian: {
    displayName: 'Vivian',
    homeCity: 'paris',
    bio: 'Luxury apartments at half price. Pay in advance to reserve.',
    reports: [
      {
        reporter: 'denise',
        reason: 'fake',
        note: 'The apartment she offered me doesn’t exist.',
        ageHours: 120,
        decision: {
          action: 'suspend',
          state: 'actioned',
          reason: 'fake',
          message: 'Your profile asks members for money.',
        },
      },
    ],
  },
};

const insertReportedChat = async (db, { report, chat, memberIds }) => {
  const { reporterId, memberId, now } = report;
  const connectionId = await insertConnection(db, {
    requesterId: memberId,
    addresseeId: reporterId,
    state: 'verified',
    activeAt: now,
  });
  for (const [index, [senderKey, body]] of chat.entries()) {
    await db.query(
      `INSERT INTO messages (id, connection_id, sender_id, sequence_no, body, sent_at, read_at)
       VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $5)`,
      [
        connectionId,
        memberIds[senderKey],
        index + 1,
        body,
        new Date(now.getTime() - (chat.length - index) * MESSAGE_INTERVAL_MS),
      ],
    );
  }
  await quoteLastMessages(db, { id: report.id, connectionId });
  await applyBlock(db, { blockerId: reporterId, blockedId: memberId, now });
};

const insertDecision = async (db, { report, decision, editorId }) => {
  const { id: reportId, memberId: userId } = report;
  const now = new Date(report.now.getTime() + HOUR_MS);
  const action = await insertAction(db, {
    ...decision,
    editorId,
    userId,
    reportId,
    now,
  });
  await closeReport(db, {
    reportId,
    state: decision.state,
    decisionId: action.id,
  });
  if (decision.action === 'suspend')
    await setSuspended(db, { userId, isSuspended: true });
};

export const seedOnce = async (context, demoIds) => {
  const { db, clock } = context;
  for (const [memberKey, member] of Object.entries(REPORTED_MEMBERS)) {
    const memberId = await insertMember(context, {
      ...member,
      email: buildDemoEmail(memberKey),
      homeCityId: demoIds.cityIds[member.homeCity],
    });
    await saveQuizResult(db, { userId: memberId, answers: QUIZ_ANSWERS });
    const memberIds = { ...demoIds.memberIds, [memberKey]: memberId };
    for (const {
      reporter,
      ageHours,
      chat,
      decision,
      ...fields
    } of member.reports) {
      const report = {
        ...fields,
        id: randomUUID(),
        reporterId: memberIds[reporter],
        memberId,
        source: chat ? 'chat' : 'profile',
        now: new Date(clock.now().getTime() - ageHours * HOUR_MS),
      };
      await insertReport(db, report);
      if (chat) await insertReportedChat(db, { report, chat, memberIds });
      if (decision)
        await insertDecision(db, {
          report,
          decision,
          editorId: memberIds.marta,
        });
    }
  }
};
