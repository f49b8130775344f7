export const openConversation = async (phone, displayName) => {
  await phone.openTab('Chats');
  await phone.tapButton(new RegExp(`^${displayName} · `));
};
