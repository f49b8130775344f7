import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY_MS } from '../../../common/dates.js';
import { queryRow } from '../../../server/db/rows.js';
import { encodeImage } from '../../../server/features/media/encodeImage.js';
import { storeImage } from '../../../server/features/media/images.js';
import { insertPostcard } from '../../../server/features/postcards/queries.js';
import { DEMO_POSTCARDS } from '../postcards/demoPostcards.js';
import { drawDemoPhoto, getRenderPath } from '../postcards/images.js';

const encodePostcard = async ([postcardKey, postcard]) => ({
  ...postcard,
  postcardKey,
  photo: await encodeImage(await drawDemoPhoto(postcard)),
  render: await encodeImage(await readFile(getRenderPath(postcardKey))),
});

export const seedOnce = async (
  { db, clock, mediaStore },
  { memberIds, cityIds },
) => {
  const postcards = await Promise.all(
    Object.entries(DEMO_POSTCARDS).map(encodePostcard),
  );
  for (const [index, postcard] of postcards.entries()) {
    const [memberKey, cityKey] = postcard.postcardKey.split('-');
    const userId = memberIds[memberKey];
    const cityId = cityIds[cityKey];
    const now = new Date(clock.now().getTime() - (index + 1) * DAY_MS);
    const storePostcardImage = image =>
      storeImage(db, {
        mediaStore,
        image,
        kind: 'postcard',
        ownerId: userId,
        now,
      });
    const trip = await queryRow(
      db,
      'SELECT id FROM trips WHERE user_id = $1 AND city_id = $2 AND end_date < $3',
      [userId, cityId, now],
    );
    await insertPostcard(db, {
      ...postcard,
      postcardId: randomUUID(),
      userId,
      cityId,
      tripId: trip?.id,
      photoId: await storePostcardImage(postcard.photo),
      renderId: await storePostcardImage(postcard.render),
      now,
    });
  }
};
