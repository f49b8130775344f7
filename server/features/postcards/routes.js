import sharp from 'sharp';
import { yup } from '../../../common/schemas/fields.js';
import {
  newPostcardSchema,
  postcardSchema,
} from '../../../common/schemas/postcards.js';
import { NotFoundError } from '../../http/errors.js';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
  timeCursorSchema,
} from '../../http/pagination.js';
import { assertVisible } from '../members/visibility.js';
import {
  deletePostcard,
  editPostcard,
  publishPostcard,
} from './changePostcards.js';
import { findOwnPostcard } from './queries.js';
import {
  findVisiblePostcard,
  listFeed,
  listMemberPostcards,
} from './readQueries.js';
import { serializePostcard } from './serializers.js';

const buildPostcardPage = (rows, viewerId, now) =>
  buildPage(rows, {
    serializeRow: row => serializePostcard(row, { viewerId, now }),
    getSortKeys: row => ({ time: row.createdAt, id: row.id }),
  });

const readFeed = async ({ user, query }, { db, clock }) => {
  const rows = await listFeed(db, {
    viewerId: user.id,
    includeOwn: query.includeOwn,
    cursor: decodeCursor(query.cursor, timeCursorSchema),
  });
  return buildPostcardPage(rows, user.id, clock.now());
};

const readMemberPostcards = async ({ user, params, query }, { db, clock }) => {
  const pair = { viewerId: user.id, memberId: params.memberId };
  await assertVisible(db, pair);
  const rows = await listMemberPostcards(db, {
    ...pair,
    cursor: decodeCursor(query.cursor, timeCursorSchema),
  });
  return buildPostcardPage(rows, user.id, clock.now());
};

const readPostcard = async ({ db, clock }, { userId, postcardId }) => {
  const row = await findVisiblePostcard(db, { viewerId: userId, postcardId });
  if (!row) throw new NotFoundError('Postcard');
  return {
    postcard: serializePostcard(row, { viewerId: userId, now: clock.now() }),
  };
};

// Images are stored as WebP, which some apps refuse or treat as a sticker.
const exportPostcard = async ({ user, params }, { db, mediaStore }) => {
  const postcard = await findOwnPostcard(db, { ...params, userId: user.id });
  const content =
    postcard &&
    (await mediaStore.read(db, { imageId: postcard.renderId, size: 'full' }));
  if (!content) throw new NotFoundError('Postcard');
  const { data, info } = await sharp(content)
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer({ resolveWithObject: true });
  return {
    photo: {
      uri: `data:image/jpeg;base64,${data.toString('base64')}`,
      type: 'image/jpeg',
      width: info.width,
      height: info.height,
    },
  };
};

export const routes = [
  {
    method: 'GET',
    path: '/v1/postcards',
    access: 'member',
    query: pageQuerySchema.shape({ includeOwn: yup.boolean().default(true) }),
    handle: readFeed,
  },
  {
    method: 'GET',
    path: '/v1/members/:memberId/postcards',
    access: 'member',
    query: pageQuerySchema,
    handle: readMemberPostcards,
  },
  {
    method: 'POST',
    path: '/v1/postcards',
    access: 'member',
    body: newPostcardSchema,
    handle: async ({ user, body }, context) => {
      const postcard = { ...body, postcardId: body.id, userId: user.id };
      await publishPostcard(context, postcard);
      return readPostcard(context, postcard);
    },
  },
  {
    method: 'GET',
    path: '/v1/postcards/:postcardId',
    access: 'member',
    handle: ({ user, params }, context) =>
      readPostcard(context, { ...params, userId: user.id }),
  },
  {
    method: 'GET',
    path: '/v1/postcards/:postcardId/export',
    access: 'member',
    handle: exportPostcard,
  },
  {
    method: 'PUT',
    path: '/v1/postcards/:postcardId',
    access: 'member',
    body: postcardSchema,
    handle: async ({ user, params, body }, context) => {
      const postcard = { ...body, ...params, userId: user.id };
      await editPostcard(context, postcard);
      return readPostcard(context, postcard);
    },
  },
  {
    method: 'DELETE',
    path: '/v1/postcards/:postcardId',
    access: 'member',
    handle: ({ user, params }, context) =>
      deletePostcard(context, { ...params, userId: user.id }),
  },
];
