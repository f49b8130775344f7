import { scoreQuiz } from '../../../common/quiz.js';

/** Replaces her answers and the result on her profile, in one statement. */
export const saveQuizResult = (db, { userId, answers }) => {
  const { personalityType, axisScores } = scoreQuiz(answers);
  const { pace, budget, social, planning } = axisScores;
  return db.query(
    `WITH profile AS (
       UPDATE profiles
       SET personality_type = $3, pace = $4, budget = $5, social = $6, planning = $7
       WHERE user_id = $1 RETURNING user_id)
     INSERT INTO quiz_answers (user_id, question_no, option_no)
     SELECT user_id, question_no, option_no
     FROM profile, unnest($2::smallint[]) WITH ORDINALITY AS answer (option_no, question_no)
     ON CONFLICT (user_id, question_no) DO UPDATE SET option_no = excluded.option_no`,
    [userId, answers, personalityType, pace, budget, social, planning],
  );
};
