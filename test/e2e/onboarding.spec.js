import { createJpeg } from '../support/images.js';
import { expect, test } from './support/fixtures.js';
import { fillOnboarding } from './support/onboarding.js';

const listProfiles = async server =>
  (
    await server.db.query(
      'SELECT display_name, birth_date, photo_id FROM profiles',
    )
  ).rows;

const pickProfilePhoto = async phone =>
  phone.pickPhoto('Add a photo', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });

test('Onboarding age limit', async ({ openPhone, server }) => {
  const phone = await fillOnboarding(
    openPhone,
    `${new Date().getFullYear() - 17}-06-15`,
  );
  await phone.tapButton('Continue');

  await expect(phone.getText('You must be 18+')).toBeVisible();
  expect(await listProfiles(server)).toEqual([]);
});

test('An impossible birth date is refused beside the field', async ({
  openPhone,
}) => {
  const phone = await fillOnboarding(openPhone, '');
  for (const [birthDate, message] of [
    ['', 'Choose your birth date'],
    ['1204-01-01', 'Choose a real date'],
    ['2099-01-01', 'Your birth date can’t be in the future'],
  ]) {
    await phone.getField('Birth date').fill(birthDate);
    await phone.tapButton('Continue');
    await expect(phone.getText(message)).toBeVisible();
  }
});

test('Onboarding stores her profile with its photo', async ({
  openPhone,
  server,
}) => {
  const phone = await fillOnboarding(openPhone, '1962-03-09');
  await pickProfilePhoto(phone);
  await phone.getButton('Change').waitFor();
  await phone.tapButton('Continue');

  await expect
    .poll(() => listProfiles(server))
    .toEqual([
      {
        display_name: 'Ana',
        birth_date: '1962-03-09',
        photo_id: expect.any(String),
      },
    ]);
});

test('A failed photo upload keeps the form for another try', async ({
  openPhone,
  server,
}) => {
  const phone = await fillOnboarding(openPhone, '1990-01-01');
  await pickProfilePhoto(phone);
  await phone.getButton('Change').waitFor();
  await phone.page.route('**/v1/media', route => route.abort(), { times: 2 });
  await phone.tapButton('Continue');
  await expect(phone.getText('Wrenway can’t be reached')).toBeVisible();

  await phone.tapButton('Continue');

  await expect
    .poll(() => listProfiles(server))
    .toEqual([expect.objectContaining({ photo_id: expect.any(String) })]);
});
