import { selfieSchema } from '../../../common/schemas/connections.js';
import { InputError, NotFoundError } from '../../http/errors.js';
import {
  announceConnectionChange,
  announceGateChange,
  announcePrivateChange,
} from '../connections/announcements.js';
import { lockConnection } from '../connections/locks.js';
import { applyConfirmation, applySelfie } from '../connections/stateMachine.js';
import { storeChange } from '../connections/storeChange.js';
import { readConnection } from '../connections/views.js';
import { IMAGE_CONTENT_TYPE } from '../media/encodeImage.js';
import { assertOwnImage, findReadableImage } from '../media/queries.js';
import {
  findOtherSelfie,
  insertSelfie,
  listSelfies,
  markOtherSelfieConfirmed,
} from './queries.js';

const sendSelfie = async ({ user, params, body: { imageId } }, context) => {
  const participant = { ...params, userId: user.id };
  const connection = await context.db.runTransaction(async transaction => {
    const previous = await lockConnection(transaction, participant);
    const next = applySelfie(previous, {
      actorId: user.id,
      imageId,
      selfies: await listSelfies(transaction, params),
      now: context.clock.now(),
    });
    if (next === previous) return next;

    const image = await assertOwnImage(transaction, {
      imageId,
      ownerId: user.id,
      kind: 'selfie',
      field: 'imageId',
    });
    const isInserted = await insertSelfie(transaction, {
      ...participant,
      imageId,
      takenAt: image.createdAt,
    });
    if (!isInserted) throw new InputError({ imageId: { code: 'selfieUsed' } });
    await storeChange(transaction, context, {
      connection: next,
      actorId: user.id,
      pushType: 'selfie',
    });
    return next;
  });
  announceGateChange(context, connection);
  return readConnection({ user, params }, context);
};

const confirmSelfie = async ({ user, params }, context) => {
  const participant = { ...params, userId: user.id };
  const connection = await context.db.runTransaction(async transaction => {
    const previous = await lockConnection(transaction, participant);
    const next = applyConfirmation(previous, {
      actorId: user.id,
      selfies: await listSelfies(transaction, params),
      now: context.clock.now(),
    });
    await markOtherSelfieConfirmed(transaction, participant);
    if (next !== previous)
      await storeChange(transaction, context, {
        connection: next,
        actorId: user.id,
        pushType: 'selfie',
      });
    return next;
  });
  // The first confirmation stays private, so that it cannot influence the other member's answer.
  if (connection.state === 'verified')
    announceConnectionChange(context, connection);
  else announcePrivateChange(context, participant);
  return readConnection({ user, params }, context);
};

// A data URI in JSON bypasses the phone's image loaders, which cache to disk.
const readOtherSelfie = async ({ user, params }, { db, mediaStore }) => {
  const selfie = await findOtherSelfie(db, { ...params, userId: user.id });
  const imageId = selfie?.imageId;
  const isReadable =
    imageId && (await findReadableImage(db, { imageId, viewer: user }));
  const content =
    isReadable && (await mediaStore.read(db, { imageId, size: 'medium' }));
  if (!content) throw new NotFoundError('Selfie');
  return {
    dataUri: `data:${IMAGE_CONTENT_TYPE};base64,${content.toString('base64')}`,
    takenAt: selfie.takenAt,
  };
};

export const routes = [
  {
    method: 'PUT',
    path: '/v1/connections/:connectionId/selfie',
    access: 'member',
    body: selfieSchema,
    handle: sendSelfie,
  },
  {
    method: 'GET',
    path: '/v1/connections/:connectionId/other-selfie',
    access: 'member',
    handle: readOtherSelfie,
  },
  {
    method: 'PUT',
    path: '/v1/connections/:connectionId/confirmation',
    access: 'member',
    handle: confirmSelfie,
  },
];
