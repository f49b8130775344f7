import { findDemoIds } from '../../dev/demo/seedDemoData.js';
import { refreshSeed, seedOnce } from '../../dev/demo/seeds/70-deals.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

test('every featured city has sample deals years after the first start', async () => {
  server.clock.setTime('2027-01-01T12:00Z');
  await seedOnce(server.context, await findDemoIds(server.db));
  server.clock.setTime('2031-01-01T12:00Z');
  await refreshSeed(server.context);

  const member = await server.createMember();
  const listCityNames = async path =>
    (await member.get(path)).body.cities.map(city => city.name).toSorted();
  expect(await listCityNames('/v1/deals')).toEqual(
    await listCityNames('/v1/guides'),
  );
});
