import { randomUUID } from 'node:crypto';
import { drawPortrait } from '../../../dev/art/portraits.js';
import { createConnection, sendSelfie } from '../../support/connections.js';
import { buildDealBody, createDeal } from '../../support/deals.js';
import { buildCityDetails, createEditedCity } from '../../support/editor.js';
import {
  addTrip,
  buildAnswers,
  buildTrip,
  createSwapPair,
} from '../../support/matching.js';
import { followMember } from '../../support/members.js';
import { buildPostcardBody, publishPostcard } from '../../support/postcards.js';
import { createOpenReport, insertChat } from '../../support/reports.js';

export const SESSION_ENDING_ROUTES = ['POST /v1/sign-out', 'DELETE /v1/me'];

const buildBodies = async (
  server,
  { caller, params: { memberId, cityId, placeId }, selfieId },
) => {
  const profile = {
    displayName: 'Ana',
    homeCityId: await server.findCityId('Lisbon'),
    bio: 'Hello',
    photoId: null,
  };
  const postcard = await buildPostcardBody(server, caller);
  const editorCity = 'PUT /v1/editor/cities/:cityId';
  return {
    'POST /v1/sign-in/code': { email: caller.email },
    'POST /v1/sign-in': { email: caller.email, code: '000000' },
    'POST /v1/me/profile': {
      ...profile,
      birthDate: '1990-01-01',
      isWoman: true,
    },
    'PUT /v1/me/profile': profile,
    'PUT /v1/me/quiz': { answers: buildAnswers() },
    'PUT /v1/me/notification-settings': { type: 'message', isEnabled: false },
    'POST /v1/media': { kind: 'profile' },
    'POST /v1/connections': { memberId, kind: 'swap' },
    'PUT /v1/connections/:connectionId/selfie': { imageId: selfieId },
    'POST /v1/postcards': postcard,
    'PUT /v1/postcards/:postcardId': postcard,
    'POST /v1/reports': {
      id: randomUUID(),
      memberId,
      reason: 'other',
      note: 'Note',
    },
    'POST /v1/stay-interests': {
      cityId,
      propertyType: 'room',
      contactPreference: 'email',
    },
    'PUT /v1/trips/:tripId': await buildTrip(server),
    'PUT /v1/editor/deals/:dealId': await buildDealBody(server),
    'PUT /v1/editor/deals/:dealId/active': { active: false },
    'PUT /v1/editor/reports/:reportId/decision': {
      action: 'warn',
      message: 'Message',
    },
    'POST /v1/editor/cities/:cityId/drafts': { placeIds: [placeId] },
    [editorCity]: buildCityDetails(),
    [`${editorCity}/introduction`]: { introduction: 'Welcome', coverId: null },
    [`${editorCity}/essentials`]: {
      driverPhrase: '',
      phones: [],
      facts: [],
      phrases: [{ english: 'Hello', local: 'Servus' }],
      revision: 'outdated',
    },
    [`${editorCity}/featured`]: { featured: true },
    [`${editorCity}/places/:placeId`]: {
      status: 'draft',
      name: 'Café',
      section: 'eatDrink',
      category: 'cafe',
      position: '48.2, 16.37',
    },
    [`${editorCity}/places/:placeId/order`]: { beforePlaceId: null },
    [`${editorCity}/place-status`]: { placeIds: [placeId], status: 'draft' },
  };
};

/**
 * Creates a `caller` and an `other` member, related through every feature. The other member's name and
 * texts are `marker`. `buildRequest(route)` returns a valid `{ method, path, body }` that addresses her.
 */
export const createRouteScenario = async (
  server,
  { role = 'member', connectionState = 'verified' } = {},
) => {
  const marker = randomUUID();
  const [caller, other] = await createSwapPair(server, [
    { role },
    { displayName: marker, bio: marker, portraitSvg: drawPortrait(0) },
  ]);
  await addTrip(server, caller);
  await followMember(caller, other);
  await followMember(other, caller);

  const connectionId = await createConnection(
    server,
    other,
    caller,
    'selfiePending',
  );
  const { image: selfie } = await sendSelfie(caller, connectionId);
  await sendSelfie(other, connectionId);
  await server.db.query('UPDATE connections SET state = $2 WHERE id = $1', [
    connectionId,
    connectionState,
  ]);
  await insertChat(server, connectionId, [[other, marker]]);

  const editedCity = await createEditedCity(server);
  const params = {
    memberId: other.id,
    connectionId,
    imageId: (await other.get('/v1/me')).body.account.profile.photoId,
    tripId: (await addTrip(server, other)).id,
    postcardId: (await publishPostcard(server, other, { caption: marker })).id,
    cityId: editedCity.cityId,
    placeId: (await editedCity.createPlace()).id,
    dealId: await createDeal(server),
    reportId: (await createOpenReport(server)).reportId,
    interestId: randomUUID(),
    warningId: randomUUID(),
  };
  const bodies = await buildBodies(server, {
    caller,
    params,
    selfieId: selfie.id,
  });

  const buildRequest = route => {
    const [method, pattern] = route.split(' ');
    return {
      method,
      path: pattern.replace(/:(\w+)/g, (_match, name) => params[name]),
      body: bodies[route],
    };
  };

  const sendRoute = (route, client = caller) => {
    const { method, path, body } = buildRequest(route);
    return client.sendRequest(method, path, { body });
  };

  return { caller, other, marker, params, buildRequest, sendRoute };
};
