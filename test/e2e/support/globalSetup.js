import { buildPreview } from '../../support/browser.js';
import { prepareTemplate } from '../../support/databases.js';

export default async () => {
  await Promise.all([buildPreview(), prepareTemplate('base')]);
  await prepareTemplate('demo');
};
