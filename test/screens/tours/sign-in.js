export default async ({ openPhone, server, inspectScreen }) => {
  const email = 'ana@example.test';
  const phone = await openPhone();
  await phone.getButton('Sign in with email').waitFor();
  await inspectScreen(phone, 'welcome');

  await phone.tapButton('Sign in with email');
  await phone.getField('Email').fill(email);
  await inspectScreen(phone, 'sign-in');

  await phone.tapButton('Send code');
  await phone.getField('Six-digit code').fill('204');
  await inspectScreen(phone, 'sign-in-code');

  await phone.getField('Six-digit code').fill(server.mailer.findCode(email));
  await phone.getField('Display name').fill('Ana');
  await inspectScreen(phone, 'onboarding');

  await phone.tapButton('Continue');
  await inspectScreen(phone, 'onboarding-errors');

  await phone.tapButton('Home city');
  await phone.getField('Search cities').fill('lis');
  await phone.getText('Lisbon').first().waitFor();
  await inspectScreen(phone, 'city-picker');
};
