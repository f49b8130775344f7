import { RENDER_WIDTH } from '../../../common/schemas/postcards.js';
import { InputError } from '../../http/errors.js';
import { getLocalDate } from '../../time.js';
import { requireCity } from '../cities/queries.js';
import { assertOwnImage } from '../media/queries.js';
import { findOtherPostcardWithImage, findOwnTrip } from './queries.js';

// Deleting a postcard deletes its images, so two postcards cannot share one.
const requireUnusedImage = async (transaction, postcard, field) => {
  const imageId = postcard[field];
  const image = await assertOwnImage(transaction, {
    imageId,
    ownerId: postcard.userId,
    kind: 'postcard',
    field,
  });
  if (await findOtherPostcardWithImage(transaction, { ...postcard, imageId }))
    throw new InputError({ [field]: { code: 'image' } });
  return image;
};

/**
 * Throws an InputError unless the author may use the city, trip and images of `postcard`.
 * Returns the media row of the photo.
 */
export const assertReferences = async (transaction, postcard, now) => {
  const city = await requireCity(transaction, { cityId: postcard.cityId });
  if (postcard.tripId) {
    const trip = await findOwnTrip(transaction, postcard);
    if (!trip || trip.endDate >= getLocalDate(now, city.timeZone))
      throw new InputError({ tripId: { code: 'postcardTrip' } });
  }
  const photo = await requireUnusedImage(transaction, postcard, 'photoId');
  const render = await requireUnusedImage(transaction, postcard, 'renderId');
  if (render.id === photo.id)
    throw new InputError({ renderId: { code: 'image' } });
  if (render.width < RENDER_WIDTH)
    throw new InputError({
      renderId: { code: 'renderTooNarrow', min: RENDER_WIDTH },
    });
  return photo;
};
