import { buildAnswers } from '../support/matching.js';
import { expect, test } from './support/fixtures.js';
import { answerQuestions } from './support/matching.js';
import { fillOnboarding } from './support/onboarding.js';

test('Quiz result', async ({ openPhone }) => {
  const phone = await fillOnboarding(openPhone);
  await phone.tapButton('Continue');
  await phone.tapButton('Start the quiz');
  await answerQuestions(phone, buildAnswers({ pace: 4, social: 3 }));
  await expect(phone.getByRole('heading', 'Night Spark')).toBeVisible();

  await phone.tapButton('See your matches');
  await expect(phone.getByRole('heading', 'Discover')).toBeVisible();
  await phone.openTab('Profile');
  await expect(phone.getText('Night Spark')).toBeVisible();
});

test('Discover offers the quiz after she postpones it', async ({
  openPhone,
}) => {
  const phone = await fillOnboarding(openPhone);
  await phone.tapButton('Continue');
  await phone.tapButton('Maybe later');
  await phone.restartApp();
  await phone.tapButton('Take the quiz');
  await expect(phone.getButton('Start the quiz')).toBeVisible();
});

test.describe('A retake', () => {
  let phone;

  test.beforeEach(async ({ server, openPhone }) => {
    phone = await openPhone({ member: await server.createMember() });
    await phone.openTab('Profile');
    await phone.tapButton('Retake');
    await phone.tapButton('Start the quiz');
  });

  test('keeps her result if she leaves', async () => {
    await answerQuestions(phone, [4, 4, 4]);
    await phone.tapButton('Leave the quiz');
    await phone.tapDialogButton('Discard');
    await expect(phone.getText('Slow Wanderer')).toBeVisible();
  });

  test('replaces her result if she finishes', async () => {
    await answerQuestions(phone, buildAnswers({ planning: 4 }));
    await phone.getButton('See your matches').waitFor();
    await phone.tapButton('Back');
    await expect(phone.getButton('Retake')).toBeVisible();
    await expect(phone.getText('Quiet Curator')).toBeVisible();
  });
});
