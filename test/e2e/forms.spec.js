import { expect, test } from './support/fixtures.js';

test('Going back during a save that fails keeps what she typed', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ member: await server.createMember() });
  await phone.openTab('Profile');
  await phone.tapButton('Edit profile');
  await phone.getField('Display name').fill('Beatriz');
  await phone.page.route('**/v1/me/profile', async route => {
    await phone.tapButton('Back');
    await route.abort();
  });

  await phone.tapButton('Save');

  await expect(phone.getText('Wrenway can’t be reached')).toBeVisible();
  await expect(phone.getField('Display name')).toHaveValue('Beatriz');
});
