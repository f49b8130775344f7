import { insertWishCity } from '../../../server/features/trips/queries.js';

const WISH_CITIES = {
  ines: ['seoul', 'tokyo', 'rome', 'barcelona', 'berlin'],
  minji: ['porto', 'copenhagen'],
  amara: ['tokyo', 'mexicoCity'],
  elif: ['edinburgh', 'paris'],
  freja: ['seoul', 'barcelona'],
  priya: ['istanbul', 'berlin'],
  margaret: ['istanbul', 'porto'],
  yuki: ['lisbon', 'london', 'paris'],
  wanjiru: ['berlin', 'toronto'],
  niamh: ['porto', 'mexicoCity'],
  giulia: ['lisbon', 'istanbul'],
  camila: ['london', 'dublin', 'seoul'],
  seoyeon: ['lisbon', 'berlin'],
  nadia: ['lisbon', 'seoul', 'mumbai'],
  chloe: ['tokyo', 'istanbul'],
  laia: ['lisbon', 'copenhagen'],
  haruka: ['lisbon', 'porto'],
  lena: ['lisbon', 'nairobi'],
  denise: ['nairobi', 'paris'],
  marta: ['tokyo', 'edinburgh', 'dublin'],
};

export const seedOnce = async ({ db }, { memberIds, cityIds }) => {
  for (const [memberKey, cityKeys] of Object.entries(WISH_CITIES)) {
    for (const cityKey of cityKeys)
      await insertWishCity(db, {
        userId: memberIds[memberKey],
        cityId: cityIds[cityKey],
      });
  }
};
