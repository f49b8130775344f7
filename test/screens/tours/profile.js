import { buildDemoEmail } from '../../../dev/demo/members.js';

const visitOwnProfile = async (phone, inspectScreen) => {
  await phone.openTab('Profile');
  await inspectScreen(phone, 'profile');
  await phone.getButton('Stays are coming soon').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'profile-postcards');
  await phone.tapButton('Edit profile');
  await inspectScreen(phone, 'profile-edit');
  await phone.tapButton('Back');
};

const visitOtherMember = async (phone, inspectScreen) => {
  await phone.tapButton(/Followers$/);
  await inspectScreen(phone, 'followers');
  await phone.openTab('Following');
  await inspectScreen(phone, 'following');
  await phone.openTab('Followers');
  await phone.tapButton(/^Elif/);
  await inspectScreen(phone, 'member');
  await phone.tapButton('Enlarge profile photo');
  await inspectScreen(phone, 'member-photo');
  await phone.tapDialogButton('Close');
  await phone.setOffline(true);
  await inspectScreen(phone, 'member-offline');
  await phone.setOffline(false);
  await phone.tapButton('More options');
  await phone.tapDialogButton('Report');
  await inspectScreen(phone, 'report');
  await phone.tapButton('Back');
  await phone.tapButton('More options');
  await phone.tapDialogButton('Block');
  await inspectScreen(phone, 'block');
  await phone.tapDialogButton('Block');
  await phone.getText('You blocked Elif.').waitFor();
  await phone.getText('You blocked Elif.').waitFor({ state: 'hidden' });
};

const SETTINGS_PAGES = {
  'Blocked members': 'blocked-members',
  'Who sees what': 'privacy',
  Credits: 'credits',
  'Delete account': 'delete-account',
};

const visitSettings = async (phone, inspectScreen) => {
  await phone.tapButton('Settings');
  await inspectScreen(phone, 'settings');
  for (const [buttonName, screenName] of Object.entries(SETTINGS_PAGES)) {
    await phone.tapButton(buttonName);
    await inspectScreen(phone, screenName);
    await phone.tapButton('Back');
  }
};

const visitEmptyProfile = async (phone, inspectScreen) => {
  await phone.openTab('Profile');
  await inspectScreen(phone, 'profile-empty');
  await phone.tapButton(/Followers$/);
  await inspectScreen(phone, 'followers-empty');
  await phone.tapButton('Back');
  await phone.tapButton('Settings');
  await phone.tapButton('Blocked members');
  await inspectScreen(phone, 'blocked-members-empty');
};

export default async ({ openPhone, server, inspectScreen }) => {
  const phone = await openPhone({ member: { email: buildDemoEmail('ines') } });
  await visitOwnProfile(phone, inspectScreen);
  await visitOtherMember(phone, inspectScreen);
  await visitSettings(phone, inspectScreen);

  const newcomer = await server.createMember({
    displayName: 'Maria Aparecida Wolfeschlegelsteinhausen',
    homeCity: 'Porto',
  });
  await visitEmptyProfile(await openPhone({ member: newcomer }), inspectScreen);
};
