import { randomUUID } from 'node:crypto';
import { insertMember } from '../../dev/demo/insertMember.js';
import { seedDemoData } from '../../dev/demo/seedDemoData.js';
import { createMailInbox } from '../../dev/server/mailInbox.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { queryRow } from '../../server/db/rows.js';
import { postgresMediaStore } from '../../server/features/media/postgresMediaStore.js';
import { saveQuizResult } from '../../server/features/quiz/queries.js';
import { createSession } from '../../server/features/sign-in/queries.js';
import { createLogger } from '../../server/logger.js';
import { createTestDatabase } from './databases.js';
import { createHttpClient } from './httpClient.js';
import { buildAnswers } from './matching.js';

/** Follows the system clock until `setTime(instant)` fixes it; `setTime(null)` releases it. */
const createTestClock = () => {
  let fixedTime = null;
  return {
    now: () => new Date(fixedTime ?? Date.now()),
    setTime: instant => {
      fixedTime = instant;
    },
  };
};

/** Starts the API on a free port and a database of its own. `parts` override those of `createServer`. */
export const startTestServer = async ({
  template = 'base',
  settings,
  ...parts
} = {}) => {
  const database = await createTestDatabase(template);
  const server = await startDevServer({
    port: 0,
    settings: { databaseUrl: database.databaseUrl, ...settings },
    logger: createLogger({ level: 'error' }),
    clock: createTestClock(),
    mailer: createMailInbox(),
    mediaStore: postgresMediaStore,
    ...parts,
  });
  const { url, context } = server;
  const { db, clock, mailer, pushGateway } = context;
  if (template === 'demo') await seedDemoData(context);

  /** Returns the id of the largest city called `name`. */
  const findCityId = async name =>
    (
      await queryRow(
        db,
        'SELECT id FROM cities WHERE name = $1 ORDER BY population DESC LIMIT 1',
        [name],
      )
    ).id;

  /** Returns an HTTP client with a new session of `email`, plus `{ id, email, token }`. */
  const signInAs = async email => {
    const { id } = await queryRow(db, 'SELECT id FROM users WHERE email = $1', [
      email,
    ]);
    const token = await createSession(db, { userId: id });
    return { id, email, token, ...createHttpClient(url, token) };
  };

  /** `homeCity: null` skips onboarding, and `quizAnswers: null` skips the quiz. */
  const createMember = async ({
    displayName = 'Ana',
    homeCity = 'Lisbon',
    email = `${randomUUID()}@example.test`,
    quizAnswers = buildAnswers(),
    ...fields
  } = {}) => {
    const userId = await insertMember(context, {
      ...fields,
      email,
      displayName,
      homeCityId: homeCity && (await findCityId(homeCity)),
    });
    if (homeCity && quizAnswers)
      await saveQuizResult(db, { userId, answers: quizAnswers });
    return { displayName, ...(await signInAs(email)) };
  };

  return {
    url,
    databaseUrl: database.databaseUrl,
    context,
    db,
    clock,
    mailer,
    pushGateway,
    anonymous: createHttpClient(url),
    findCityId,
    signInAs,
    createMember,
    close: async () => {
      await server.close();
      await database.drop();
    },
  };
};
