import Share from 'react-native-share';
import { TEMPORARY_DIRECTORY, writePhoto } from './files';

const openShareSheet = async options => {
  await Share.open({ ...options, failOnCancel: false });
};

export const share = {
  shareText: ({ title, message }) =>
    openShareSheet({ title, subject: title, message }),
  // Android shares files from the cache directory only. The copy stays, since the receiver reads it later.
  shareImage: async ({ photo, fileName }) => {
    const url = await writePhoto(photo, {
      directory: TEMPORARY_DIRECTORY,
      fileName: fileName.replaceAll('/', '-'),
    });
    await openShareSheet({ url, type: photo.type });
  },
};
