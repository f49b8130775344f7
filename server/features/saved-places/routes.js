import { withActiveAccount } from '../account/locks.js';
import {
  deleteSavedPlace,
  insertSavedPlace,
  listSavedPlaces,
} from './queries.js';

const readSavedPlaces = async ({ user }, { db }) => ({
  savedPlaces: await listSavedPlaces(db, { userId: user.id }),
});

const savePlace = ({ user, params: { placeId } }, { db }) =>
  withActiveAccount(db, user.id, async transaction => {
    await insertSavedPlace(transaction, { userId: user.id, placeId });
  });

const unsavePlace = async ({ user, params }, { db }) => {
  await deleteSavedPlace(db, { userId: user.id, placeId: params.placeId });
};

export const routes = [
  {
    method: 'GET',
    path: '/v1/saved-places',
    access: 'member',
    handle: readSavedPlaces,
  },
  {
    method: 'PUT',
    path: '/v1/saved-places/:placeId',
    access: 'member',
    handle: savePlace,
  },
  {
    method: 'DELETE',
    path: '/v1/saved-places/:placeId',
    access: 'member',
    handle: unsavePlace,
  },
];
