import { randomUUID } from 'node:crypto';
import { addDays, toUtcDate } from '../../common/dates.js';
import { QUESTIONS } from '../../common/quiz.js';
import {
  insertWishCity,
  upsertTrip,
} from '../../server/features/trips/queries.js';
import { listAllItems } from './members.js';

/** Builds quiz answers from one option number for each axis. An omitted axis gets option 1. */
export const buildAnswers = (optionsByAxis = {}) =>
  QUESTIONS.map(({ axis }) => optionsByAxis[axis] ?? 1);

export const addWishCity = async (server, member, cityName) =>
  insertWishCity(server.db, {
    userId: member.id,
    cityId: await server.findCityId(cityName),
  });

/** Builds the body of a trip request. The default is a public five-day trip to Rome in 30 days. */
export const buildTrip = async (server, { city = 'Rome', ...fields } = {}) => {
  const today = toUtcDate(server.clock.now());
  return {
    cityId: await server.findCityId(city),
    startDate: addDays(today, 30),
    endDate: addDays(today, 34),
    purpose: 'leisure',
    visibility: 'public',
    ...fields,
  };
};

/** Stores the trip that `buildTrip` builds from `fields`, and returns it. */
export const addTrip = async (server, member, fields) =>
  upsertTrip(server.db, {
    ...(await buildTrip(server, fields)),
    tripId: randomUUID(),
    userId: member.id,
    now: server.clock.now(),
  });

/** Returns two members who match as a swap. The options go to `createMember`. */
export const createSwapPair = async (
  server,
  [firstOptions, secondOptions] = [],
) => {
  const first = { displayName: 'Ana', homeCity: 'Lisbon', ...firstOptions };
  const second = { displayName: 'Bo-ra', homeCity: 'Seoul', ...secondOptions };
  const createSwapMember = async (options, wishCityName) => {
    const member = await server.createMember(options);
    await addWishCity(server, member, wishCityName);
    return member;
  };
  return [
    await createSwapMember(first, second.homeCity),
    await createSwapMember(second, first.homeCity),
  ];
};

/** Reads every page of `segment`, which is swaps, same-destination or followed. */
export const listAllCards = (viewer, segment) =>
  listAllItems(viewer, `/v1/discover/${segment}`);
