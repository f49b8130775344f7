import { foldWords } from '../../../../common/text';
import { getApi, getDevice, getServices } from '../../../services/runtime';
import { removeCachedPostcard, replaceCachedPostcard } from './usePostcards';

/** Resolves to the id of the stored image. */
const uploadPostcardImage = async photo =>
  (await getServices().media.uploadImage(photo, { kind: 'postcard' })).id;

/** `photo` has an `id` if the server already stores it. */
export const updatePostcard = async (
  postcardId,
  { content, photo, render },
) => {
  const { postcard } = await getApi().put(`/v1/postcards/${postcardId}`, {
    ...content,
    photoId: photo.id ?? (await uploadPostcardImage(photo)),
    renderId: await uploadPostcardImage(render),
  });
  await replaceCachedPostcard(postcard);
};

export const deletePostcard = async postcardId => {
  await getApi().delete(`/v1/postcards/${postcardId}`);
  await removeCachedPostcard(postcardId);
};

export const sharePostcard = async ({ id, city }) => {
  const { photo } = await getApi().get(`/v1/postcards/${id}/export`);
  await getDevice().share.shareImage({
    photo,
    fileName: `postcard-${foldWords(city.name).replaceAll(' ', '-')}.jpg`,
  });
};
