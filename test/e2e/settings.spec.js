import { blockMember } from '../support/members.js';
import { createOpenReport, decideReport } from '../support/reports.js';
import { readStorage } from './support/conversations.js';
import { failReads } from './support/failReads.js';
import { expect, test } from './support/fixtures.js';
import { closeGuide, openGuide } from './support/guides.js';

const openSettings = async phone => {
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
};

const deleteAccount = async phone => {
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapDialogButton('Delete for good');
};

test('A notification toggle shows on her other phone', async ({
  openPhone,
  server,
}) => {
  const member = await server.createMember();
  const phone = await openPhone({ member });
  await openSettings(phone);
  await phone.getByRole('switch', 'New postcards').click();

  const otherPhone = await openPhone({ member });
  await openSettings(otherPhone);
  await expect(
    otherPhone.getByRole('switch', 'New postcards'),
  ).not.toBeChecked();
  await expect(otherPhone.getByRole('switch', 'Messages')).toBeChecked();
});

test('A toggle that fails to save switches back', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ member: await server.createMember() });
  await openSettings(phone);
  const toggle = phone.getByRole('switch', 'Messages');
  await toggle.waitFor();
  await phone.page.route('**/notification-settings', route => route.abort());
  await toggle.click();
  await expect(phone.getText(/can’t be reached/)).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('Settings say when there are badges only', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  await phone.page.evaluate(() =>
    localStorage.setItem('phone-1/denyPush', 'true'),
  );
  await phone.signIn((await server.createMember()).email);
  await openSettings(phone);
  await expect(phone.getText(/badges on the Chats tab only/)).toBeVisible();
});

test.describe('An unblocked member', () => {
  let phone;

  test.beforeEach(async ({ openPhone, server }) => {
    const member = await server.createMember();
    await blockMember(
      member,
      await server.createMember({ displayName: 'Bea' }),
    );
    phone = await openPhone({ member });
    await openSettings(phone);
    await phone.tapButton('Blocked members');
    await phone.tapButton('Unblock Bea');
  });

  test('leaves the list', async () => {
    await phone.tapDialogButton('Unblock');
    await expect(phone.getText('You haven’t blocked anyone')).toBeVisible();
  });

  test('leaves the list when reloads fail', async () => {
    await failReads(phone);
    await phone.tapDialogButton('Unblock');
    await expect(phone.getText('You haven’t blocked anyone')).toBeVisible();
  });
});

test('Deleting her account erases it from the phone', async ({
  openPhone,
  server,
}) => {
  const member = await server.createMember();
  const phone = await openPhone({ member });
  await openSettings(phone);
  await expect.poll(() => readStorage(phone)).toContain(member.id);
  await deleteAccount(phone);
  await expect(phone.getText(/Your account is deleted/)).toBeVisible();
  await expect.poll(() => readStorage(phone)).not.toContain(member.id);
});

test('Deleting her account erases her stored guides', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openGuide({ openPhone, server }, 'Rome');
  await closeGuide(phone, 'Rome');
  await openSettings(phone);
  await deleteAccount(phone);
  await phone.getButton('Sign in with email').waitFor();

  expect(await readStorage(phone)).not.toContain('Trastevere');
});

test('A deletion on a revoked session is not reported as done', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ member: await server.createMember() });
  await openSettings(phone);
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  // Revoked with the request in flight, because the socket check would otherwise sign her out first.
  await phone.page.route('**/v1/me', async route => {
    if (route.request().method() === 'DELETE')
      await server.db.query('DELETE FROM sessions');
    await route.continue();
  });
  await phone.tapDialogButton('Delete for good');
  await expect(
    phone.getText(/before we could confirm the deletion/),
  ).toBeVisible();
});

test('A suspended member can delete her account', async ({
  openPhone,
  server,
}) => {
  const { editor, target, reportId } = await createOpenReport(server);
  await decideReport(editor, reportId, { action: 'suspend' });
  const phone = await openPhone({ member: target });
  await deleteAccount(phone);
  await expect(phone.getButton('Sign in with email')).toBeVisible();
  expect((await target.get('/v1/me')).status).toBe(401);
});
