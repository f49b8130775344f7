import {
  findBirthDateError,
  onboardingSchema,
  profileSchema,
} from '../../../common/schemas/account.js';
import { InputError } from '../../http/errors.js';
import { getLocalDate } from '../../time.js';
import { requireCity } from '../cities/queries.js';
import { deleteImages } from '../media/images.js';
import { assertOwnImage } from '../media/queries.js';
import { deleteAccount } from './deleteAccount.js';
import { withActiveAccount } from './locks.js';
import {
  acknowledgeWarning,
  getAccount,
  insertProfile,
  updateProfile,
} from './queries.js';
import { serializeAccount } from './serializers.js';

const readAccount = async ({ user }, { db }) => ({
  account: serializeAccount(await getAccount(db, { userId: user.id })),
});

const assertOwnPhoto = (db, { user, body }) =>
  assertOwnImage(db, {
    imageId: body.photoId,
    ownerId: user.id,
    kind: 'profile',
    field: 'photoId',
  });

const completeOnboarding = ({ user, body }, { db, clock }) =>
  db.runTransaction(async transaction => {
    const homeCity = await requireCity(transaction, {
      cityId: body.homeCityId,
      field: 'homeCityId',
    });
    const birthDateError = findBirthDateError(
      body.birthDate,
      getLocalDate(clock.now(), homeCity.timeZone),
    );
    if (birthDateError) throw new InputError({ birthDate: birthDateError });
    await assertOwnPhoto(transaction, { user, body });
    await insertProfile(transaction, { ...body, userId: user.id });
    return readAccount({ user }, { db: transaction });
  });

const editProfile = ({ user, body }, { db, mediaStore }) =>
  withActiveAccount(db, user.id, async transaction => {
    await requireCity(transaction, {
      cityId: body.homeCityId,
      field: 'homeCityId',
    });
    await assertOwnPhoto(transaction, { user, body });
    const { previousPhotoId } = await updateProfile(transaction, {
      ...body,
      userId: user.id,
    });
    if (previousPhotoId && previousPhotoId !== body.photoId) {
      await deleteImages(transaction, {
        mediaStore,
        imageIds: [previousPhotoId],
      });
    }
    return readAccount({ user }, { db: transaction });
  });

const confirmWarning = async ({ user, params }, { db, clock }) => {
  await acknowledgeWarning(db, {
    userId: user.id,
    warningId: params.warningId,
    now: clock.now(),
  });
  return readAccount({ user }, { db });
};

export const routes = [
  { method: 'GET', path: '/v1/me', access: 'account', handle: readAccount },
  {
    method: 'DELETE',
    path: '/v1/me',
    access: 'account',
    handle: deleteAccount,
  },
  {
    method: 'POST',
    path: '/v1/me/profile',
    access: 'account',
    body: onboardingSchema,
    handle: completeOnboarding,
  },
  {
    method: 'PUT',
    path: '/v1/me/profile',
    access: 'member',
    body: profileSchema,
    handle: editProfile,
  },
  {
    method: 'PUT',
    path: '/v1/me/warnings/:warningId/acknowledgment',
    access: 'member',
    handle: confirmWarning,
  },
];
