// Jest loads this file with require(), which cannot load an asynchronous module graph.
export default async () => {
  const { prepareTemplate } = await import('../../support/databases.js');
  await prepareTemplate('base');
};
