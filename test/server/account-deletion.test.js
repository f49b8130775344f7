import { SOCKET_EVENTS } from '../../common/events.js';
import { queryRow, queryRows } from '../../server/db/rows.js';
import { hashWithSecret } from '../../server/secrets.js';
import { openChat, sendMessage } from '../support/chat.js';
import {
  createConnection,
  requestSwap,
  sendSelfie,
} from '../support/connections.js';
import { createDeal } from '../support/deals.js';
import { uploadImage } from '../support/images.js';
import { addTrip, buildAnswers, createSwapPair } from '../support/matching.js';
import {
  blockMember,
  createMembers,
  followMember,
} from '../support/members.js';
import { publishPostcard } from '../support/postcards.js';
import { decideReport, fileReport, getReport } from '../support/reports.js';
import { connectSocket } from '../support/sockets.js';
import { waitForJobs, waitUntil } from '../support/waitUntil.js';
import { setUpServer } from './support/setUpServer.js';

// Every text that she writes contains the marker, so a scan finds copies that lack her id.
const MARKER = 'Zephyrine';
const BIRTH_DATE = '1971-03-29';

const server = setUpServer();

/** Returns the tables of every schema that have a row containing one of `searchTerms`. */
const findTablesContaining = async searchTerms => {
  const tables = await queryRows(
    server.db,
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await server.db.query(
      `SELECT FROM ${name} scanned_row WHERE scanned_row::text LIKE ANY ($1) LIMIT 1`,
      [searchTerms.map(term => `%${term}%`)],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames.sort();
};

const listTablesReferencingMembers = async () => {
  const tables = await queryRows(
    server.db,
    `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
     WHERE confrelid IN ('users'::regclass, 'profiles'::regclass)`,
  );
  return tables.map(table => table.name);
};

const createOwnContent = async ({ member, editor }) => {
  const cityId = await server.findCityId('Lisbon');
  const photo = await uploadImage(member, 'profile');
  const place = await queryRow(
    server.db,
    "SELECT id FROM places WHERE status = 'published' LIMIT 1",
  );
  await member.put('/v1/me/profile', {
    displayName: MARKER,
    bio: MARKER,
    homeCityId: cityId,
    photoId: photo.id,
  });
  await member.put('/v1/me/quiz', { answers: buildAnswers() });
  await member.put(`/v1/saved-places/${place.id}`);
  await member.put(`/v1/redemptions/${await createDeal(server)}`);
  await member.post('/v1/stay-interests', {
    cityId,
    propertyType: 'room',
    contactPreference: 'email',
  });
  await editor.put(`/v1/editor/stays/${cityId}/announcement`);
  await member.post('/v1/sign-in/code', { email: member.email });
  await addTrip(server, member);
  await publishPostcard(server, member, { caption: MARKER, tips: [MARKER] });
  await member.delete(
    `/v1/postcards/${(await publishPostcard(server, member)).id}`,
  );
  await uploadImage(member, 'chat');
};

/** Passes the selfie gate and exchanges messages. Returns the connection id. */
const createChat = async ({ member, friend }) => {
  const { id: connectionId } = (await requestSwap(member, friend)).body
    .connection;
  await requestSwap(friend, member);
  for (const sender of [member, friend]) await sendSelfie(sender, connectionId);
  for (const sender of [member, friend])
    await sender.put(`/v1/connections/${connectionId}/confirmation`);
  const image = await uploadImage(member, 'chat');
  // Longer than a NOTIFY payload, so a copy made to broadcast it is covered too.
  await sendMessage(await connectSocket(server, member), connectionId, {
    body: MARKER + '🐦'.repeat(1990),
    imageId: image.id,
  });
  await sendMessage(await connectSocket(server, friend), connectionId, {
    body: 'Reply',
  });
  return connectionId;
};

const createRelations = async ({ member, friend }) => {
  const [blocker, blocked, requester] = await createMembers(server, 3);
  await followMember(member, friend);
  await followMember(friend, member);
  await blockMember(blocker, member);
  await blockMember(member, blocked);
  await createConnection(server, requester, member, 'pending');
};

describe('after a member who used every feature deletes her account', () => {
  let member;
  let editor;
  let connectionId;
  let reportId;
  let personalTerms;
  let tablesBeforeDeletion;

  beforeAll(async () => {
    let friend;
    [member, friend] = await createSwapPair(server, [
      { birthDate: BIRTH_DATE },
    ]);
    editor = await server.createMember({ role: 'editor' });
    await createRelations({ member, friend });
    await createOwnContent({ member, editor });
    connectionId = await createChat({ member, friend });
    const chatReport = { source: 'chat', connectionId, note: 'Rude' };
    await fileReport(member, friend, chatReport);
    ({ reportId } = await fileReport(friend, member, chatReport));
    await decideReport(editor, reportId, {
      action: 'warn',
      message: `Be kind, ${MARKER}`,
    });

    const images = await queryRows(
      server.db,
      'SELECT id FROM media WHERE owner_id = $1',
      [member.id],
    );
    const emailHash = hashWithSecret(
      server.context.settings.appSecret,
      member.email,
    );
    personalTerms = [
      MARKER,
      BIRTH_DATE,
      member.email,
      emailHash.toString('hex'),
      ...images.map(image => image.id),
    ];
    tablesBeforeDeletion = await findTablesContaining([member.id]);
    await member.delete('/v1/me');
    await waitForJobs(server.db);
  });

  // Fails for a new table of member data until the set-up above fills it.
  test('she had rows in every table that references a member', async () => {
    const tableNames = await listTablesReferencingMembers();
    expect(
      tableNames.filter(name => !tablesBeforeDeletion.includes(name)),
    ).toEqual([]);
  });

  test('no table has her words, name, birth date, address, address hash or images', async () => {
    expect(await findTablesContaining(personalTerms)).toEqual([]);
  });

  test('her id remains only in the account row, the ended chat and the moderation records', async () => {
    expect(await findTablesContaining([member.id])).toEqual([
      'connections',
      'moderation_actions',
      'reports',
      'users',
    ]);
  });

  test('only the accepted connection remains', async () => {
    expect(
      await queryRows(
        server.db,
        'SELECT id FROM connections WHERE $1 IN (requester_id, addressee_id)',
        [member.id],
      ),
    ).toEqual([{ id: connectionId }]);
  });

  test("a report keeps its reason, its note and the other member's messages", async () => {
    expect(await getReport(editor, reportId)).toMatchObject({
      reason: 'harassment',
      note: 'Rude',
      target: { isDeleted: true, profile: null },
      quotedMessages: [{ body: 'Reply' }],
    });
  });

  test('her session is revoked', async () => {
    expect((await member.get('/v1/me')).status).toBe(401);
  });
});

test('an account that is not onboarded is erased with its uploaded photo', async () => {
  const newcomer = await server.createMember({ homeCity: null });
  const photo = await uploadImage(newcomer, 'profile');
  await newcomer.delete('/v1/me');
  expect(await findTablesContaining([newcomer.email, photo.id])).toEqual([]);
});

test('follows, blocks and reports concurrent with a deletion cause no server error', async () => {
  const [ana, ...others] = await createMembers(server, 4);
  const responses = await Promise.all([
    ana.delete('/v1/me'),
    ...others.flatMap(other => [
      followMember(other, ana),
      blockMember(other, ana),
      fileReport(other, ana),
    ]),
  ]);
  expect(
    responses.filter(({ status }) => ![204, 404].includes(status)),
  ).toEqual([]);
});

describe.each([
  ['a deletion', member => member.delete('/v1/me')],
  [
    'a suspension',
    async member => {
      const editor = await server.createMember({ role: 'editor' });
      const { reportId } = await fileReport(editor, member);
      await decideReport(editor, reportId, { action: 'suspend' });
    },
  ],
])('%s', (_name, removeMember) => {
  test('closes her socket', async () => {
    const { ana, anaSocket, beaSocket } = await openChat(server);
    await removeMember(ana);
    await waitUntil(() => anaSocket.disconnected);
    expect(beaSocket.connected).toBe(true);
  });

  test('is announced to the other member of her chat', async () => {
    const { ana, beaSocket, connectionId } = await openChat(server);
    await removeMember(ana);
    expect(
      await beaSocket.waitForEvent(SOCKET_EVENTS.connectionsChanged),
    ).toEqual({ connectionId });
  });
});
