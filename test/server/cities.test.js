import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const searchCities = async query => {
  const newcomer = await server.createMember({ homeCity: null });
  return (await newcomer.get(`/v1/cities?q=${encodeURIComponent(query)}`)).body
    .cities;
};

test.each([
  ['lisboa', 'Lisbon', 'Portugal'],
  ['서울', 'Seoul', 'South Korea'],
  ['munchen', 'Munich', 'Germany'],
  ['rome', 'Rome', 'Italy'],
  ['roma', 'Rome', 'Italy'],
  ['東京', 'Tokyo', 'Japan'],
  ['  SAO   paulo ', 'São Paulo', 'Brazil'],
  ['kobenhavn', 'Copenhagen', 'Denmark'],
  ['paris', 'Paris', 'France'],
  ['Paris, Texas', 'Paris', 'United States'],
  ['London Canada', 'London', 'Canada'],
])('%j finds %s, %s first', async (query, name, country) => {
  expect((await searchCities(query))[0]).toMatchObject({ name, country });
});

test('a city has its region and time zone', async () => {
  expect((await searchCities('lyon'))[0]).toMatchObject({
    region: expect.stringContaining('Rhône'),
    timeZone: 'Europe/Paris',
  });
});

test('a town of about 5,000 people is listed', async () => {
  expect((await searchCities('zermatt'))[0].country).toBe('Switzerland');
});

test.each(['', 'a', '%%', "'; --"])('%j finds nothing', async query => {
  expect(await searchCities(query)).toEqual([]);
});
