export const openConversation = async (phone, displayName) => {
  await phone.openTab('Chats');
  await phone.tapButton(new RegExp(`^${displayName} · `));
};

/** Returns everything that the app has stored on `phone`, as one string. */
export const readStorage = async phone =>
  JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));
