import { createConnection } from '../support/connections.js';
import { createSwapPair } from '../support/matching.js';
import {
  createOpenReport,
  decideReport,
  fileReport,
  insertChat,
} from '../support/reports.js';
import { expect, test } from './support/fixtures.js';
import { getMatchCards } from './support/matching.js';
import { openReportQueue } from './support/moderation.js';

const THREAT = 'Tell me your hotel or else.';

const openChat = async (phone, member) => {
  await phone.openTab('Chats');
  await phone.tapButton(new RegExp(member.displayName));
  await expect(phone.getField('Message')).toBeVisible();
};

test('Editor suspends a member', async ({ openPhone, server }) => {
  const [ana, bora] = await createSwapPair(server);
  await insertChat(
    server,
    await createConnection(server, ana, bora, 'verified'),
    [[bora, THREAT]],
  );
  const anaPhone = await openPhone({ member: ana });
  const boraPhone = await openPhone({ member: bora });
  await expect(getMatchCards(anaPhone)).toContainText('Bo-ra');
  await openChat(anaPhone, bora);
  await openChat(boraPhone, ana);

  await anaPhone.tapButton('More options');
  await anaPhone.tapDialogButton('Report');
  await expect(anaPhone.getText(/The last 20 messages/)).toBeVisible();
  await anaPhone.getByRole('radio', /^Harassment/).click();
  await anaPhone.tapButton('Send report');
  await expect(anaPhone.getField('Message')).toBeVisible();

  const editorPhone = await openPhone({
    member: await server.createMember({ role: 'editor' }),
  });
  await openReportQueue(editorPhone);
  await editorPhone.tapButton(/^Bo-ra/);
  await expect(editorPhone.getText(THREAT)).toBeVisible();
  await editorPhone.tapButton('Suspend');
  await editorPhone.tapButton('Suspend account');
  await expect(editorPhone.getText('All caught up')).toBeVisible();

  await expect(boraPhone.getText('Your account is suspended')).toBeVisible();
  await expect(boraPhone.getText(/^Threats, pressure/)).toBeVisible();
  await expect(boraPhone.getField('Message')).toHaveCount(0);
  await expect(
    anaPhone.getText('This chat is no longer available'),
  ).toBeVisible();
  await anaPhone.tapButton('Back');
  await anaPhone.openTab('Discover');
  await expect(anaPhone.getByRole('tab', 'Swaps')).toBeVisible();
  await expect(getMatchCards(anaPhone)).toHaveCount(0);
});

test('A reinstated member gets the app back', async ({ openPhone, server }) => {
  const { editor, target, reportId } = await createOpenReport(server);
  await decideReport(editor, reportId, { action: 'suspend' });
  const targetPhone = await openPhone({ member: target, time: new Date() });
  await expect(targetPhone.getText('Your account is suspended')).toBeVisible();

  const editorPhone = await openPhone({ member: editor });
  await openReportQueue(editorPhone);
  await editorPhone.openTab('Suspended');
  await editorPhone.tapButton('Reinstate Tess');
  await editorPhone.tapDialogButton('Reinstate');
  await expect(editorPhone.getText('No one is suspended')).toBeVisible();

  await targetPhone.page.clock.fastForward('00:15');
  await expect(targetPhone.getByRole('tab', 'Discover')).toBeVisible();
});

test('A dismissed report moves to the history', async ({
  openPhone,
  server,
}) => {
  const { editor } = await createOpenReport(server);
  const phone = await openPhone({ member: editor });
  await openReportQueue(phone);
  await phone.tapButton(/^Tess/);
  await phone.tapButton('Dismiss');
  await phone.tapDialogButton('Dismiss');
  await expect(phone.getText('All caught up')).toBeVisible();
  await phone.openTab('History');
  await expect(phone.getText(/Report dismissed by Marta/)).toBeVisible();
});

test('A warning shows until she acknowledges it', async ({
  openPhone,
  server,
}) => {
  const { editor, target, reportId } = await createOpenReport(server);
  const phone = await openPhone({ member: target });
  await decideReport(editor, reportId, { action: 'warn' });
  await phone.tapDialogButton('Remind me later');

  await phone.restartApp();
  await phone.tapDialogButton('I understand');
  await phone.openTab('Profile');
  await expect(phone.getButton('Edit profile')).toBeVisible();
  await expect(phone.getText('A warning from our editors')).toHaveCount(0);
});

test('A second warning follows the first', async ({ openPhone, server }) => {
  const { editor, reporter, target } = await createOpenReport(server);
  for (const message of ['First message', 'Second message']) {
    const { reportId } = await fileReport(reporter, target);
    await decideReport(editor, reportId, { action: 'warn', message });
  }
  const phone = await openPhone({ member: target });
  await expect(phone.getText(/First message/)).toBeVisible();
  await phone.tapDialogButton('I understand');
  await expect(phone.getText(/Second message/)).toBeVisible();
});

test('A warning sent while her socket is down shows when it connects', async ({
  openPhone,
  server,
}) => {
  const { editor, target, reportId } = await createOpenReport(server);
  const phone = await openPhone();
  let allowSockets;
  const socketsAllowed = new Promise(resolve => {
    allowSockets = resolve;
  });
  await phone.page.routeWebSocket(/socket\.io/, async socket => {
    await socketsAllowed;
    socket.connectToServer();
  });
  await phone.restartApp();
  await phone.signIn(target.email);

  await decideReport(editor, reportId, { action: 'warn' });
  allowSockets();
  await expect(phone.getText('A warning from our editors')).toBeVisible();
});
