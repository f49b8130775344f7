import { getServices } from '../../services/runtime';

export const buildProfileValues = profile => ({
  displayName: profile?.displayName ?? '',
  homeCityId: profile?.homeCity.id ?? null,
  bio: profile?.bio ?? '',
  photoId: profile?.photoId ?? null,
  pickedPhoto: null,
});

/** Uploads `pickedPhoto`, if any, and returns the request body for the form's values. */
export const uploadProfilePhoto = async ({ pickedPhoto, ...values }) => {
  if (!pickedPhoto) return values;
  const image = await getServices().media.uploadImage(pickedPhoto, {
    kind: 'profile',
  });
  return { ...values, photoId: image.id };
};
