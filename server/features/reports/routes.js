import {
  MAX_REPORTS_PER_DAY,
  reportSchema,
} from '../../../common/schemas/reports.js';
import { InputError, NotFoundError } from '../../http/errors.js';
import { consumeDailyLimit } from '../../limits/dailyLimits.js';
import { withActiveAccount } from '../account/locks.js';
import { applyBlock } from '../blocks/applyBlock.js';
import { announceConnectionChange } from '../connections/announcements.js';
import { assertOtherMember, lockMemberPair } from '../members/visibility.js';
import {
  insertReport,
  isConnectionOfPair,
  isReportable,
  quoteLastMessages,
  rejectSelfie,
  updateOwnReport,
} from './queries.js';

const assertReportable = async (transaction, report) => {
  if (!(await isReportable(transaction, report)))
    throw new NotFoundError('Member');
  if (
    report.source !== 'profile' &&
    !(await isConnectionOfPair(transaction, report))
  )
    throw new NotFoundError('Connection');
};

const storeReport = async (transaction, report) => {
  const isNew = await insertReport(transaction, report);
  if (!isNew) {
    if (await updateOwnReport(transaction, report)) return;
    throw new InputError({ id: { code: 'invalid' } });
  }
  await consumeDailyLimit(transaction, {
    userId: report.reporterId,
    action: 'report',
    maxPerDay: MAX_REPORTS_PER_DAY,
    errorCode: 'reportLimit',
    now: report.now,
  });
  if (report.source === 'chat') await quoteLastMessages(transaction, report);
  if (report.source === 'selfie') await rejectSelfie(transaction, report);
};

const fileReport = async ({ user, body }, context) => {
  const { memberId } = body;
  assertOtherMember({ viewerId: user.id, memberId });
  const now = context.clock.now();
  const report = { ...body, reporterId: user.id, now };
  const blockedConnection = await withActiveAccount(
    context.db,
    user.id,
    async transaction => {
      await lockMemberPair(transaction, user.id, memberId);
      await assertReportable(transaction, report);
      await storeReport(transaction, report);
      if (!body.shouldBlock && body.source !== 'selfie') return null;
      return applyBlock(transaction, {
        blockerId: user.id,
        blockedId: memberId,
        now,
      });
    },
  );
  if (blockedConnection) announceConnectionChange(context, blockedConnection);
};

export const routes = [
  {
    method: 'POST',
    path: '/v1/reports',
    access: 'member',
    body: reportSchema,
    handle: fileReport,
  },
];
