import { uploadImage } from '../support/images.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const createNewcomer = () => server.createMember({ homeCity: null });

const buildProfile = async overrides => ({
  displayName: 'Ana',
  birthDate: '1990-05-05',
  homeCityId: await server.findCityId('Lisbon'),
  isWoman: true,
  ...overrides,
});

const completeOnboarding = async overrides =>
  (await createNewcomer()).post(
    '/v1/me/profile',
    await buildProfile(overrides),
  );

test.each([
  [undefined, 'birthDateRequired'],
  ['1204-01-01', 'date'],
  ['2099-01-01', 'birthDateInFuture'],
  ['1990-02-31', 'date'],
])('the birth date %s is refused with %s', async (birthDate, code) => {
  expect((await completeOnboarding({ birthDate })).body.error.fields).toEqual({
    birthDate: { code },
  });
});

test('she is refused the day before her 18th birthday', async () => {
  server.clock.setTime('2027-06-01T12:00:00Z');
  expect(
    (await completeOnboarding({ birthDate: '2009-06-02' })).body.error.fields,
  ).toEqual({ birthDate: { code: 'underage' } });
});

test('she is accepted on her 18th birthday', async () => {
  server.clock.setTime('2027-06-02T12:00:00Z');
  expect((await completeOnboarding({ birthDate: '2009-06-02' })).status).toBe(
    200,
  );
});

test('a birth date before 1970 is accepted', async () => {
  expect((await completeOnboarding({ birthDate: '1962-03-09' })).status).toBe(
    200,
  );
});

test('the women-only confirmation is required', async () => {
  expect(
    (await completeOnboarding({ isWoman: false })).body.error.fields,
  ).toEqual({ isWoman: { code: 'womenOnly' } });
});

test.each([
  [500, 200],
  [501, 400],
])('a bio of %i emoji gives status %i', async (length, expectedStatus) => {
  expect((await completeOnboarding({ bio: '🐦'.repeat(length) })).status).toBe(
    expectedStatus,
  );
});

test('spaces, decomposed accents and line ends are normalized', async () => {
  const { body } = await completeOnboarding({
    displayName: '  Ine\u0302s   Maria ',
    bio: 'One\r\nTwo\n',
  });
  expect(body.account.profile).toMatchObject({
    displayName: 'Inês Maria',
    bio: 'One\nTwo',
  });
});

test('a role in the request is ignored', async () => {
  expect((await completeOnboarding({ role: 'editor' })).body.account.role).toBe(
    'member',
  );
});

test('a photo uploaded during onboarding becomes the profile photo', async () => {
  const newcomer = await createNewcomer();
  const photo = await uploadImage(newcomer, 'profile');
  const { body } = await newcomer.post(
    '/v1/me/profile',
    await buildProfile({ photoId: photo.id }),
  );
  expect(body.account.profile.photoUrl).toBe(photo.imageUrl);
});

test("another member's photo is refused", async () => {
  const photo = await uploadImage(await server.createMember(), 'profile');
  expect(
    (await completeOnboarding({ photoId: photo.id })).body.error.fields,
  ).toEqual({ photoId: { code: 'image' } });
});

test('replacing the profile photo erases the previous one', async () => {
  const member = await server.createMember();
  const photo = await uploadImage(member, 'profile');
  await member.put('/v1/me/profile', await buildProfile({ photoId: photo.id }));
  await member.put('/v1/me/profile', await buildProfile({ photoId: null }));
  expect((await member.get(photo.imageUrl)).status).toBe(404);
});
