import { saveQuizResult } from '../../../server/features/quiz/queries.js';

const QUIZ_ANSWERS = {
  ines: [2, 2, 2, 2, 2, 3, 2, 1, 1, 2, 3, 2],
  minji: [1, 3, 2, 2, 2, 2, 2, 2, 1, 3, 3, 2],
  amara: [2, 3, 2, 3, 3, 3, 2, 3, 2, 3, 2, 3],
  elif: [1, 2, 3, 2, 2, 3, 3, 2, 2, 2, 3, 1],
  freja: [3, 2, 3, 2, 3, 3, 3, 1, 4, 2, 3, 2],
  priya: [4, 3, 3, 4, 3, 3, 3, 4, 3, 3, 3, 4],
  margaret: [1, 3, 3, 4, 2, 3, 3, 3, 2, 2, 3, 3],
  yuki: [1, 2, 2, 2, 2, 2, 2, 1, 2, 2, 1, 3],
  wanjiru: [4, 3, 2, 3, 4, 2, 2, 3, 4, 3, 1, 3],
  niamh: [3, 1, 4, 1, 2, 2, 4, 2, 3, 1, 4, 1],
  giulia: [2, 3, 3, 2, 2, 2, 3, 2, 1, 3, 3, 2],
  camila: [2, 3, 4, 3, 2, 4, 3, 2, 2, 2, 3, 3],
  seoyeon: [2, 2, 2, 2, 1, 2, 3, 1, 2, 1, 2, 2],
  nadia: [3, 2, 3, 2, 2, 2, 3, 2, 3, 2, 4, 2],
  chloe: [1, 3, 2, 3, 2, 3, 1, 1, 1, 2, 2, 3],
  laia: [3, 2, 4, 3, 3, 2, 3, 3, 3, 2, 3, 2],
  haruka: [2, 3, 1, 4, 3, 2, 2, 4, 2, 3, 1, 4],
  lena: [3, 1, 2, 1, 4, 1, 2, 1, 4, 2, 1, 1],
  denise: [2, 4, 3, 3, 2, 4, 2, 3, 1, 3, 2, 3],
  marta: [3, 2, 3, 4, 4, 3, 2, 3, 3, 3, 2, 3],
};

export const seedOnce = async ({ db }, { memberIds }) => {
  for (const [memberKey, answers] of Object.entries(QUIZ_ANSWERS))
    await saveQuizResult(db, { userId: memberIds[memberKey], answers });
};
