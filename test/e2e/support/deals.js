/** Returns the phone of a new `member` with `role`, on the Deals tab. */
export const openDealsTab = async ({
  openPhone,
  server,
  role,
  ...phoneOptions
}) => {
  const member = await server.createMember({ role });
  const phone = await openPhone({ member, ...phoneOptions });
  await phone.openTab('Deals');
  return { ...phone, member };
};
