import { quizSchema } from '../../../common/schemas/quiz.js';
import { getAccount } from '../account/queries.js';
import { serializeAccount } from '../account/serializers.js';
import { saveQuizResult } from './queries.js';

const submitQuiz = async ({ user, body }, { db }) => {
  await saveQuizResult(db, { userId: user.id, answers: body.answers });
  return {
    account: serializeAccount(await getAccount(db, { userId: user.id })),
  };
};

export const routes = [
  {
    method: 'PUT',
    path: '/v1/me/quiz',
    access: 'member',
    body: quizSchema,
    handle: submitQuiz,
  },
];
