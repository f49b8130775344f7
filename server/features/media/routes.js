import multer from 'multer';
import { MAX_IMAGE_BYTES } from '../../../common/limits.js';
import { fields, yup } from '../../../common/schemas/fields.js';
import { assertAccess } from '../../http/access.js';
import { ApiError, InputError, NotFoundError } from '../../http/errors.js';
import { withActiveAccount } from '../account/locks.js';
import { encodeImage, IMAGE_CONTENT_TYPE, IMAGE_SIZES } from './encodeImage.js';
import { storeImage } from './images.js';
import { assertOwnImage, findReadableImage } from './queries.js';
import { serializeImage } from './serializers.js';

const UPLOADS_PER_MEMBER = { name: 'uploadsPerMember', maxPerHour: 200 };

// A profile photo is uploaded during onboarding, before the account is a member.
const UPLOAD_ACCESS_BY_KIND = {
  profile: 'account',
  selfie: 'member',
  chat: 'member',
  postcard: 'member',
  cover: 'editor',
};

const parseMultipart = multer({
  limits: {
    fileSize: MAX_IMAGE_BYTES,
    files: 1,
    fields: 4,
    fieldSize: 100,
    fieldNameSize: 20,
  },
}).single('file');

const parseUploadBody = (request, response, next) =>
  parseMultipart(request, response, error => {
    if (!error) next();
    else if (error.code === 'LIMIT_FILE_SIZE')
      next(
        new ApiError(
          413,
          'imageTooLarge',
          `File exceeds ${MAX_IMAGE_BYTES} bytes`,
        ),
      );
    else next(new InputError({ file: { code: 'invalid' } }));
  });

const uploadImage = async (
  { user, body, request },
  { db, clock, mediaStore, rateLimits },
) => {
  const { kind } = body;
  assertAccess(user, UPLOAD_ACCESS_BY_KIND[kind]);
  if (!request.file) throw new InputError({ file: { code: 'required' } });
  await rateLimits.consume(UPLOADS_PER_MEMBER, user.id);
  const image = await encodeImage(request.file.buffer);
  const ownerId = kind === 'cover' ? null : user.id;

  return withActiveAccount(db, user.id, async transaction => {
    const imageId = await storeImage(transaction, {
      mediaStore,
      image,
      kind,
      ownerId,
      imageId: body.id,
      now: clock.now(),
    });
    // A repeated id is a retry only if the stored image is the caller's own.
    return serializeImage(
      await assertOwnImage(transaction, {
        imageId,
        ownerId,
        kind,
        field: 'id',
      }),
    );
  });
};

const sendImage = async (
  { user, params: { imageId }, query, response },
  { db, mediaStore },
) => {
  const image = await findReadableImage(db, { imageId, viewer: user });
  const content =
    image && (await mediaStore.read(db, { imageId, size: query.size }));
  if (!content) throw new NotFoundError('Image');
  // HTTP caches outlive a sign-out, so only covers may enter them.
  if (image.kind === 'cover')
    response.set('Cache-Control', 'private, max-age=31536000, immutable');
  response.type(IMAGE_CONTENT_TYPE).send(content);
};

export const routes = [
  {
    method: 'POST',
    path: '/v1/media',
    access: 'account',
    parseBody: parseUploadBody,
    body: yup.object({
      id: fields.id(),
      kind: fields.choice(Object.keys(UPLOAD_ACCESS_BY_KIND)).required(),
    }),
    handle: uploadImage,
  },
  {
    method: 'GET',
    path: '/v1/media/:imageId',
    access: 'account',
    query: yup.object({ size: fields.choice(IMAGE_SIZES).default('full') }),
    handle: sendImage,
  },
];
