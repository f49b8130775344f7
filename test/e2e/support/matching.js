import { QUESTIONS } from '../../../common/quiz.js';

/** Answers from the question at `firstIndex` on. The last question's button submits the quiz. */
export const answerQuestions = async (phone, answers, firstIndex = 0) => {
  for (const [offset, optionNumber] of answers.entries()) {
    const isLast = firstIndex + offset === QUESTIONS.length - 1;
    await phone
      .getByRole('radio')
      .nth(optionNumber - 1)
      .click();
    await phone.tapButton(isLast ? 'See my result' : 'Next');
  }
};

export const fillTripForm = async (phone, { city, startDate, endDate }) => {
  await phone.pickCity('Destination', city);
  await phone.getField('Start date').fill(startDate);
  await phone.getField('End date').fill(endDate);
  await phone.getByRole('radio', /^Public/).click();
};

export const getMatchCards = phone =>
  phone.page.getByTestId('match-card').filter({ visible: true });
