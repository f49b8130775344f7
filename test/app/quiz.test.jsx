import { fireEventAsync, screen } from '@testing-library/react-native';
import { QUESTIONS } from '../../common/quiz';
import {
  buildErrorReply,
  createFakeAccountsServer,
  FIXED_ACCOUNT,
} from './support/fakeAccountsServer';
import { pressButton, renderApp, signIn } from './support/renderApp';

const ACCOUNT_WITHOUT_RESULT = {
  ...FIXED_ACCOUNT,
  profile: {
    ...FIXED_ACCOUNT.profile,
    personalityType: null,
    axisScores: null,
  },
};

const getOption = optionNumber =>
  screen.getAllByRole('radio')[optionNumber - 1];

let server;

beforeEach(async () => {
  server = createFakeAccountsServer({ account: ACCOUNT_WITHOUT_RESULT });
  await renderApp({ server });
  await signIn();
  await pressButton('Take the quiz');
  await pressButton('Start the quiz');
});

test('an unanswered question cannot be skipped', () => {
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('going back shows her earlier answer', async () => {
  await fireEventAsync.press(getOption(3));
  await pressButton('Next');
  await pressButton('Back');
  expect(getOption(3)).toBeChecked();
});

test('a failed submission keeps her answers for the retry', async () => {
  const answers = QUESTIONS.map((_question, index) => (index % 4) + 1);
  const handleSubmission = jest
    .fn()
    .mockReturnValueOnce(buildErrorReply(500, 'internal'))
    .mockReturnValue({ data: { account: FIXED_ACCOUNT } });
  server.handlers['PUT /v1/me/quiz'] = handleSubmission;
  for (const optionNumber of answers) {
    await fireEventAsync.press(getOption(optionNumber));
    await pressButton(/^(Next|See my result)$/);
  }
  await screen.findByText(/Something went wrong/);

  await pressButton('See my result');

  expect(await screen.findByText('Slow Wanderer')).toBeOnTheScreen();
  expect(handleSubmission.mock.lastCall[0].body).toEqual({ answers });
});
