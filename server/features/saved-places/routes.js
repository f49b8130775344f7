import {
  deleteSavedPlace,
  insertSavedPlace,
  listSavedPlaces,
} from './queries.js';

const readSavedPlaces = async ({ user }, { db }) => ({
  savedPlaces: await listSavedPlaces(db, { userId: user.id }),
});

const savePlace = async ({ user, params }, { db }) => {
  await insertSavedPlace(db, { userId: user.id, placeId: params.placeId });
};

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
