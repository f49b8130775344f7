import { upsertStayInterest } from '../../../server/features/stays/queries.js';

const INTERESTS = [
  ['minji', 'seoul', 'room', 'push'],
  ['seoyeon', 'seoul', 'room', 'email'],
  ['nadia', 'berlin', 'apartment', 'push'],
  ['lena', 'berlin', 'room', 'email'],
  ['freja', 'berlin', 'apartment', 'email'],
  ['giulia', 'rome', 'room', 'email'],
  ['giulia', 'rome', 'apartment', 'email'],
  ['margaret', 'edinburgh', 'house', 'email'],
];

export const seedOnce = async ({ db, clock }, { cityIds, memberIds }) => {
  for (const [member, city, propertyType, contactPreference] of INTERESTS) {
    await upsertStayInterest(db, {
      userId: memberIds[member],
      cityId: cityIds[city],
      propertyType,
      contactPreference,
      now: clock.now(),
    });
  }
};
