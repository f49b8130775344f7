import { OPTION_COUNT, QUESTIONS } from '../quiz.js';
import { yup } from './fields.js';

export const quizSchema = yup.object({
  answers: yup
    .array(yup.number().integer().min(1).max(OPTION_COUNT).required())
    .min(QUESTIONS.length)
    .max(QUESTIONS.length)
    .required(),
});
