import { buildDemoEmail } from '../../../dev/demo/members.js';
import { answerQuestions, getMatchCards } from '../../e2e/support/matching.js';
import { addWishCity } from '../../support/matching.js';

const visitDemoScreens = async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ member: { email: buildDemoEmail('ines') } });
  await getMatchCards(phone).first().waitFor();
  await inspectScreen(phone, 'discover-swaps');
  await phone.openTab('Same destination');
  await inspectScreen(phone, 'discover');
  await phone.openTab('Followed');
  await inspectScreen(phone, 'discover-followed');

  await phone.tapButton('Your trips and wish cities');
  await inspectScreen(phone, 'trips');
  await phone.tapButton(/^Wish cities/);
  await inspectScreen(phone, 'wish-cities');
  await phone.tapButton('Back');
  await phone.tapButton(/^Public Rome/);
  await inspectScreen(phone, 'trip-form');
  await phone.tapButton('Back');

  await phone.setOffline(true);
  await inspectScreen(phone, 'trips-offline');
  await phone.tapButton('Back');
  await phone.openTab('Swaps');
  await inspectScreen(phone, 'discover-offline');
};

const visitNewMemberScreens = async ({ openPhone, server, inspectScreen }) => {
  const member = await server.createMember({
    homeCity: 'Istanbul',
    quizAnswers: null,
  });
  const phone = await openPhone({ member });
  await phone.tapButton('Take the quiz');
  await inspectScreen(phone, 'quiz-intro');
  await phone.tapButton('Back');
  await phone.tapButton('Your trips and wish cities');
  await inspectScreen(phone, 'trips-empty');
  await phone.tapButton(/^Wish cities/);
  await inspectScreen(phone, 'wish-cities-empty');
  await phone.tapButton('Back');
  await phone.tapButton('Add a trip');
  await phone.tapButton('Save trip');
  await inspectScreen(phone, 'trip-form-errors');
  await phone.tapButton('Back');
  await addWishCity(server, member, 'Rome');
  await phone.tapButton('Back');
  await inspectScreen(phone, 'discover-before-quiz');

  await phone.tapButton('Take the quiz');
  await phone.tapButton('Start the quiz');
  await answerQuestions(phone, [2, 2, 3, 2]);
  await phone.getByRole('radio').nth(1).click();
  await inspectScreen(phone, 'quiz');
  await answerQuestions(phone, [2, 3, 3, 1, 1, 2, 4, 2], 4);
  await phone.getButton('See your matches').waitFor();
  await inspectScreen(phone, 'quiz-result');
  await phone.tapButton('See your matches');
  await phone.openTab('Same destination');
  await inspectScreen(phone, 'discover-empty');
  await phone.openTab('Followed');
  await inspectScreen(phone, 'discover-followed-empty');
};

export default async tools => {
  await visitDemoScreens(tools);
  await visitNewMemberScreens(tools);
};
