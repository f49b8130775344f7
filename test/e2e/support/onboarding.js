/** Signs in with a new address and fills the onboarding form, without submitting it. */
export const fillOnboarding = async (openPhone, birthDate = '1990-01-01') => {
  const phone = await openPhone({ member: { email: 'ana@example.test' } });
  await phone.getByRole('checkbox', 'I am a woman').click();
  await phone.getField('Display name').fill('Ana');
  await phone.getField('Birth date').fill(birthDate);
  await phone.pickCity('Home city', 'Lisbon');
  return phone;
};
