/** Signs in a new member and opens the guide of `cityName`. */
export const openGuide = async (
  { openPhone, server },
  cityName,
  phoneOptions,
) => {
  const member = await server.createMember();
  const phone = await openPhone({ member, ...phoneOptions });
  await reopenGuide(phone, cityName);
  return { phone, member };
};

export const reopenGuide = async (phone, cityName) => {
  await phone.openTab('Guides');
  await phone.tapButton(`Open the ${cityName} guide`);
  await phone.getButton('Essentials').waitFor();
};

/** Goes back to the grid, and waits until it marks the guide as stored. */
export const closeGuide = async (phone, cityName) => {
  await phone.tapButton('Back');
  await phone.getButton(`On this phone. Remove ${cityName}`).waitFor();
};

export const getPlaceRows = phone =>
  phone.page.getByTestId('place-row').filter({ visible: true });

export const openPlace = (phone, name) =>
  getPlaceRows(phone).getByRole('button', { name }).first().click();

export const toggleChip = (phone, name) =>
  phone.getByRole('checkbox', name).click();
