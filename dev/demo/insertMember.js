import { insertProfile } from '../../server/features/account/queries.js';
import { encodeSvg } from '../../server/features/media/encodeImage.js';
import { storeImage } from '../../server/features/media/images.js';
import { findOrCreateUser } from '../../server/features/sign-in/queries.js';
import { hashWithSecret } from '../../server/secrets.js';

/** Stores the SVG string `svg` as an image, and returns its id. */
export const insertDrawing = async (
  { db, mediaStore, clock },
  { svg, kind, ownerId, width = 720 },
) =>
  storeImage(db, {
    mediaStore,
    kind,
    ownerId,
    image: await encodeSvg(Buffer.from(svg), { width }),
    now: clock.now(),
  });

/** Inserts an account, with a profile unless `homeCityId` is null. Returns the user id. */
export const insertMember = async (
  context,
  {
    email,
    role = 'member',
    displayName,
    homeCityId,
    bio = '',
    birthDate = '1992-04-17',
    portraitSvg,
  },
) => {
  const { db, settings } = context;
  const { id: userId } = await findOrCreateUser(db, {
    email,
    emailHash: hashWithSecret(settings.appSecret, email),
  });
  await db.query('UPDATE users SET role = $2 WHERE id = $1', [userId, role]);
  if (homeCityId !== null) {
    const photoId = portraitSvg
      ? await insertDrawing(context, {
          svg: portraitSvg,
          kind: 'profile',
          ownerId: userId,
        })
      : null;
    await insertProfile(db, {
      userId,
      displayName,
      birthDate,
      homeCityId,
      bio,
      photoId,
    });
  }
  return userId;
};
