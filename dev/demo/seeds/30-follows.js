import { HOUR_MS } from '../../../common/dates.js';
import { insertFollow } from '../../../server/features/follows/queries.js';

const FOLLOWEES_BY_FOLLOWER = {
  ines: ['minji', 'giulia', 'yuki', 'amara', 'camila', 'margaret'],
  minji: ['ines', 'yuki', 'seoyeon', 'camila', 'haruka'],
  giulia: ['ines', 'amara', 'camila', 'laia'],
  amara: ['ines', 'giulia', 'minji', 'wanjiru'],
  yuki: ['ines', 'minji', 'haruka', 'chloe'],
  laia: ['ines', 'giulia', 'freja'],
  nadia: ['ines', 'lena', 'niamh'],
  elif: ['ines', 'chloe', 'margaret'],
  margaret: ['ines', 'niamh', 'marta'],
  niamh: ['ines', 'nadia', 'camila'],
  seoyeon: ['ines', 'minji', 'yuki'],
  marta: ['ines', 'giulia', 'camila', 'margaret', 'minji'],
  camila: ['giulia', 'minji', 'priya'],
  freja: ['laia', 'wanjiru', 'lena'],
  priya: ['amara', 'camila', 'elif'],
  wanjiru: ['amara', 'freja', 'priya'],
  chloe: ['yuki', 'elif', 'giulia'],
  haruka: ['yuki', 'margaret'],
  lena: ['nadia', 'freja'],
};

export const seedOnce = async ({ db, clock }, { memberIds }) => {
  const follows = Object.entries(FOLLOWEES_BY_FOLLOWER).flatMap(
    ([followerKey, followeeKeys]) =>
      followeeKeys.map(followeeKey => ({
        followerId: memberIds[followerKey],
        followeeId: memberIds[followeeKey],
      })),
  );
  for (const [index, follow] of follows.entries()) {
    await insertFollow(db, {
      ...follow,
      now: new Date(clock.now().getTime() - index * HOUR_MS),
    });
  }
};
