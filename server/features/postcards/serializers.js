import { getLocalDate } from '../../time.js';
import { serializeCity } from '../cities/serializers.js';
import { buildImageUrl } from '../media/serializers.js';
import { serializeMember } from '../members/serializers.js';

export const serializePostcard = (row, { viewerId, now }) => {
  const isOwn = row.userId === viewerId;
  // She can move a linked trip into the future, and a coming trip's month is never shown.
  const hasPastTrip =
    row.tripEndDate !== null &&
    row.tripEndDate < getLocalDate(now, row.city.timeZone);
  const showsMonth = hasPastTrip && row.tripVisibility === 'public';
  return {
    id: row.id,
    isOwn,
    author: serializeMember(row.author),
    city: serializeCity(row.city),
    tripMonth: showsMonth ? row.tripStartDate.slice(0, 7) : null,
    photoUrl: buildImageUrl(row.photoId),
    renderUrl: buildImageUrl(row.renderId),
    aspectRatio: row.renderWidth / row.renderHeight,
    caption: row.caption,
    tips: row.tips,
    template: row.template,
    ...(isOwn && {
      photoId: row.photoId,
      photoSize: { width: row.photoWidth, height: row.photoHeight },
      tripId: hasPastTrip ? row.tripId : null,
    }),
  };
};
