import { claimStayNotices, completeStayNotice } from './queries.js';

export const STAY_NOTICES_JOB_NAME = 'deliver-stay-notices';

// Bounds the simultaneous SMTP connections of one job.
export const NOTICE_BATCH_SIZE = 20;
export const NOTICE_RETRY_DELAY_MINUTES = 5;
export const NOTICE_MAX_ATTEMPTS = 10;

// A lock screen shows a push and a mail's subject, so neither names the city.
const buildPush = notice => ({
  id: notice.id,
  type: 'stays',
  subjectId: null,
  title: 'Wrenway',
  body: 'Stays is open in a city where you offered to host.',
});

const buildMail = ({ email, cityName }) => ({
  to: email,
  subject: 'Wrenway Stays is open in your city',
  text: [
    'You told us that you’d like to host other women, and asked to hear from us when Wrenway Stays opens.',
    `It is now open in ${cityName}. You’ll find your registration in the app, under Profile, then Stays.`,
    'This is the only email we’ll send you about it.',
  ].join('\n\n'),
});

const deliverNotice = async (notice, { db, logger, mailer, pushGateway }) => {
  try {
    if (notice.contactPreference === 'email')
      await mailer.send(buildMail(notice));
    if (notice.contactPreference === 'push')
      await pushGateway?.send(notice.userId, buildPush(notice));
  } catch (error) {
    // An SMTP error message can contain the recipient's address.
    logger.error({ code: error.code }, 'stay notice failed');
    return;
  }
  await completeStayNotice(db, { noticeId: notice.id });
};

/** Delivers one batch of due notices, and queues another job if the batch was full. */
export const deliverStayNotices = async context => {
  const { db, clock, jobQueue } = context;
  const notices = await claimStayNotices(db, {
    limit: NOTICE_BATCH_SIZE,
    maxAttempts: NOTICE_MAX_ATTEMPTS,
    retryDelayMinutes: NOTICE_RETRY_DELAY_MINUTES,
    now: clock.now(),
  });
  await Promise.all(notices.map(notice => deliverNotice(notice, context)));
  if (notices.length === NOTICE_BATCH_SIZE)
    await jobQueue.enqueue(db, STAY_NOTICES_JOB_NAME, {});
};
