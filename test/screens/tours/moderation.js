import { buildDemoEmail } from '../../../dev/demo/members.js';
import { openReportQueue } from '../../e2e/support/moderation.js';

export default async ({ openPhone, inspectScreen }) => {
  const openDemoPhone = memberKey =>
    openPhone({ member: { email: buildDemoEmail(memberKey) } });

  const phone = await openDemoPhone('marta');
  await openReportQueue(phone);
  await inspectScreen(phone, 'report-queue');
  await phone.openTab('Suspended');
  await inspectScreen(phone, 'suspended-members');
  await phone.openTab('History');
  await inspectScreen(phone, 'moderation-history');
  await phone.openTab('Open');
  await phone.tapButton(/^Roxanne From a chat/);
  await inspectScreen(phone, 'report-review');
  await phone.tapButton('Back');
  await phone.tapButton(/^Tamsin/);
  await inspectScreen(phone, 'report-review-record');
  await phone.tapButton('Warn');
  await phone
    .getField('Message to her (optional)')
    .fill('Ask before you publish a photo of anyone.');
  await inspectScreen(phone, 'report-decision');
  await phone.tapButton('Send warning');
  await phone.getText('Tamsin has been warned.').waitFor();

  const warnedPhone = await openDemoPhone('tamsin');
  await warnedPhone.getButton('I understand').waitFor();
  await inspectScreen(warnedPhone, 'warning');
  await warnedPhone.tapDialogButton('Remind me later');
  await warnedPhone.openTab('Profile');
  await inspectScreen(warnedPhone, 'profile-warning');

  await inspectScreen(await openDemoPhone('vivian'), 'suspended');
};
