/** Registers an interest of `member` in the city named `city`, and returns the response. */
export const registerStayInterest = async (
  server,
  member,
  { city = 'Lisbon', ...overrides } = {},
) =>
  member.post('/v1/stay-interests', {
    cityId: await server.findCityId(city),
    propertyType: 'room',
    contactPreference: 'email',
    ...overrides,
  });

/** Returns a new member who has registered one interest. */
export const createOwner = async (server, interest) => {
  const owner = await server.createMember();
  await registerStayInterest(server, owner, interest);
  return owner;
};

export const listStayInterests = async member =>
  (await member.get('/v1/stay-interests')).body.stayInterests;

export const announceStays = async (server, city = 'Lisbon') => {
  const editor = await server.createMember({ role: 'editor' });
  const cityId = await server.findCityId(city);
  return editor.put(`/v1/editor/stays/${cityId}/announcement`);
};
