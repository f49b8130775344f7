import { DAY_MS } from '../../common/dates.js';
import { buildDemoEmail, DEMO_MEMBERS } from '../../dev/demo/members.js';
import { findDemoIds } from '../../dev/demo/seedDemoData.js';
import { refreshSeed, seedOnce } from '../../dev/demo/seeds/22-trips.js';
import { listAllCards } from '../support/matching.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let demoIds;

beforeAll(async () => {
  for (const memberKey of Object.keys(DEMO_MEMBERS))
    await server.createMember({ email: buildDemoEmail(memberKey) });
  demoIds = await findDemoIds(server.db);
  await seedOnce(server.context, demoIds);
});

test.each([0, 11, 19, 400])(
  'the first demo login has ten same-destination matches %i days after seeding',
  async dayCount => {
    server.clock.setTime(Date.now() + dayCount * DAY_MS);
    await refreshSeed(server.context, demoIds);
    const ines = await server.signInAs(buildDemoEmail('ines'));
    expect(await listAllCards(ines, 'same-destination')).toHaveLength(10);
  },
);
