import { ServiceError } from '../../../src/services/ServiceError';
import { readDataUri } from './files';

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/jpeg,image/png,image/webp',
    });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

export const photoPicker = {
  pickPhoto: async () => {
    const file = await chooseFile();
    if (!file) return null;
    const { width, height } = await createImageBitmap(file).catch(error => {
      throw new ServiceError({
        code: 'imageUnreadable',
        message: error.message,
      });
    });
    return { uri: await readDataUri(file), type: file.type, width, height };
  },
};
