/** Creates a member who has a quiz result, so that the app starts on its tabs. */
const createQuizzedMember = async (server, fields) => {
  const member = await server.createMember(fields);
  await server.db.query(
    `UPDATE profiles
     SET personality_type = 'slowWanderer', pace = 0, budget = 0, social = 0, planning = 0
     WHERE user_id = $1`,
    [member.id],
  );
  return member;
};

/** Returns the phone of a new `member` with `role`, on the Deals tab. */
export const openDealsTab = async ({
  openPhone,
  server,
  role,
  ...phoneOptions
}) => {
  const member = await createQuizzedMember(server, { role });
  const phone = await openPhone({ member, ...phoneOptions });
  await phone.openTab('Deals');
  return { ...phone, member };
};
