import { DAY_MS, MINUTE_MS } from '../../common/dates.js';
import {
  deliverStayNotices,
  NOTICE_BATCH_SIZE,
  NOTICE_MAX_ATTEMPTS,
  NOTICE_RETRY_DELAY_MINUTES,
} from '../../server/features/stays/deliverNotices.js';
import { createLogger } from '../../server/logger.js';
import { listPushes } from '../support/connections.js';
import { suspendMember } from '../support/members.js';
import {
  announceStays,
  createOwner,
  listStayInterests,
  registerStayInterest,
} from '../support/stays.js';
import { waitForJobs } from '../support/waitUntil.js';
import { setUpServer } from './support/setUpServer.js';

const mailAttempts = [];
const refusedAddresses = new Set();
const mailer = {
  send: async mail => {
    mailAttempts.push(mail);
    if (refusedAddresses.has(mail.to)) throw new Error('Recipient refused');
  },
};

const listMails = owner => mailAttempts.filter(mail => mail.to === owner.email);

describe('with a push gateway', () => {
  const server = setUpServer({
    mailer,
    logger: createLogger({ level: 'silent' }),
  });

  beforeEach(() =>
    server.db.query('DELETE FROM stay_notices; DELETE FROM stay_interests'),
  );

  const announceAndDeliver = async () => {
    await announceStays(server);
    await waitForJobs(server.db);
  };

  const retryAfter = async delayMs => {
    server.clock.setTime(server.clock.now().getTime() + delayMs);
    await deliverStayNotices(server.context);
  };

  const exhaustRetries = async () => {
    for (let runIndex = 0; runIndex <= NOTICE_MAX_ATTEMPTS; runIndex++)
      await retryAfter(30 * DAY_MS);
  };

  const createOwnerWithFailedMail = async () => {
    const owner = await createOwner(server);
    refusedAddresses.add(owner.email);
    await announceAndDeliver();
    return owner;
  };

  test('an owner who chose email gets only a mail, which names the city', async () => {
    const owner = await createOwner(server, { contactPreference: 'email' });
    await announceAndDeliver();
    expect(listMails(owner)).toMatchObject([
      { text: expect.stringContaining('Lisbon') },
    ]);
    expect(await listPushes(server, owner)).toEqual([]);
  });

  test('an owner who chose push gets only a push', async () => {
    const owner = await createOwner(server, { contactPreference: 'push' });
    await announceAndDeliver();
    expect(await listPushes(server, owner)).toMatchObject([{ type: 'stays' }]);
    expect(listMails(owner)).toEqual([]);
  });

  test('the push does not identify the city', async () => {
    const owner = await createOwner(server, { contactPreference: 'push' });
    await announceAndDeliver();
    const cityPattern = new RegExp(
      `Lisbon|${await server.findCityId('Lisbon')}`,
    );
    expect(JSON.stringify((await listPushes(server, owner))[0])).not.toMatch(
      cityPattern,
    );
  });

  test('an owner of two properties in the city is notified once', async () => {
    const owner = await createOwner(server);
    await registerStayInterest(server, owner, { propertyType: 'house' });
    await announceAndDeliver();
    expect(listMails(owner)).toHaveLength(1);
  });

  test('five simultaneous announcements notify her once', async () => {
    const owner = await createOwner(server);
    await Promise.all(Array.from({ length: 5 }, announceAndDeliver));
    expect(listMails(owner)).toHaveLength(1);
  });

  test('a later announcement notifies only new owners', async () => {
    const firstOwner = await createOwner(server);
    await announceAndDeliver();
    const secondOwner = await createOwner(server);
    await announceAndDeliver();
    expect(listMails(firstOwner)).toHaveLength(1);
    expect(listMails(secondOwner)).toHaveLength(1);
  });

  test('more owners than one batch are all notified', async () => {
    const owners = await Promise.all(
      Array.from({ length: NOTICE_BATCH_SIZE + 3 }, () => createOwner(server)),
    );
    await announceAndDeliver();
    expect(owners.map(owner => listMails(owner).length)).toEqual(
      owners.map(() => 1),
    );
  });

  test('an owner in another city is not notified', async () => {
    const owner = await createOwner(server, { city: 'Rome' });
    await announceAndDeliver();
    expect(listMails(owner)).toEqual([]);
  });

  test('a suspended owner is not notified', async () => {
    const owner = await createOwner(server);
    await suspendMember(server, owner);
    await announceAndDeliver();
    expect(listMails(owner)).toEqual([]);
  });

  test('a delivered notice is not retried', async () => {
    const owner = await createOwner(server);
    await announceAndDeliver();
    await retryAfter(DAY_MS);
    expect(listMails(owner)).toHaveLength(1);
  });

  test('a failed mail is retried after the retry delay', async () => {
    const owner = await createOwnerWithFailedMail();
    await retryAfter(NOTICE_RETRY_DELAY_MINUTES * MINUTE_MS);
    expect(listMails(owner)).toHaveLength(2);
  });

  test('a failed mail is not retried before the retry delay', async () => {
    const owner = await createOwnerWithFailedMail();
    await retryAfter(MINUTE_MS);
    expect(listMails(owner)).toHaveLength(1);
  });

  test('retries stop at the maximum attempt count', async () => {
    const owner = await createOwnerWithFailedMail();
    await exhaustRetries();
    expect(listMails(owner)).toHaveLength(NOTICE_MAX_ATTEMPTS);
  });

  test('an owner whose last attempt failed counts as waiting', async () => {
    await createOwner(server);
    await createOwnerWithFailedMail();
    await exhaustRetries();
    const editor = await server.createMember({ role: 'editor' });
    expect((await editor.get('/v1/editor/stays')).body.items).toMatchObject([
      { ownerCount: 2, waitingCount: 1 },
    ]);
  });

  test('a later announcement restarts a notice whose last attempt failed', async () => {
    const owner = await createOwnerWithFailedMail();
    await exhaustRetries();
    await announceAndDeliver();
    expect(listMails(owner)).toHaveLength(NOTICE_MAX_ATTEMPTS + 1);
  });

  test('a suspension stops a pending notice', async () => {
    const owner = await createOwnerWithFailedMail();
    await suspendMember(server, owner);
    await retryAfter(DAY_MS);
    expect(listMails(owner)).toHaveLength(1);
  });

  test('withdrawing her last interest in the city deletes a pending notice', async () => {
    const owner = await createOwnerWithFailedMail();
    const [{ id }] = await listStayInterests(owner);
    await owner.delete(`/v1/stay-interests/${id}`);
    expect((await server.db.query('SELECT FROM stay_notices')).rowCount).toBe(
      0,
    );
  });
});

describe('without a push gateway', () => {
  const server = setUpServer({ pushGateway: undefined });

  test('her registration shows when the city opened', async () => {
    const openedAt = '2027-06-01T16:00:00.000Z';
    const owner = await createOwner(server, { contactPreference: 'push' });
    server.clock.setTime(openedAt);
    await announceStays(server);
    await waitForJobs(server.db);
    expect(await listStayInterests(owner)).toMatchObject([{ openedAt }]);
  });
});
