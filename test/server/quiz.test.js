import fc from 'fast-check';
import {
  AXES,
  listSharedTraits,
  OPTION_COUNT,
  QUESTIONS,
  scoreQuiz,
} from '../../common/quiz.js';
import { queryRows } from '../../server/db/rows.js';
import { buildAnswers } from '../support/matching.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const submitQuiz = (member, answers, extraFields) =>
  member.put('/v1/me/quiz', { answers, ...extraFields });

const readProfile = async member =>
  (await member.get('/v1/me')).body.account.profile;

test.each([
  ['slowWanderer', {}],
  ['cafeStoryteller', { social: 3 }],
  ['quietCurator', { planning: 3 }],
  ['tableHost', { social: 3, planning: 3 }],
  ['trailSeeker', { pace: 3 }],
  ['nightSpark', { pace: 3, social: 3 }],
  ['routeMaker', { pace: 3, planning: 3 }],
  ['crewCaptain', { pace: 3, social: 3, planning: 3 }],
])('%s is the result of %j', async (expectedType, optionsByAxis) => {
  const { body } = await submitQuiz(
    await server.createMember(),
    buildAnswers(optionsByAxis),
  );
  expect(body.account.profile.personalityType).toBe(expectedType);
});

test('the four options span an axis from 0 to 100', () => {
  const answers = buildAnswers({ pace: 1, budget: 2, social: 3, planning: 4 });
  expect(scoreQuiz(answers).axisScores).toEqual({
    pace: 0,
    budget: 33,
    social: 67,
    planning: 100,
  });
});

test('an answer changes the score of its own axis only', () => {
  const answersArbitrary = fc.array(
    fc.integer({ min: 1, max: OPTION_COUNT - 1 }),
    {
      minLength: QUESTIONS.length,
      maxLength: QUESTIONS.length,
    },
  );
  fc.assert(
    fc.property(
      answersArbitrary,
      fc.nat(QUESTIONS.length - 1),
      (answers, index) => {
        const before = scoreQuiz(answers).axisScores;
        const after = scoreQuiz(
          answers.with(index, answers[index] + 1),
        ).axisScores;
        expect(AXES.filter(axis => after[axis] !== before[axis])).toEqual([
          QUESTIONS[index].axis,
        ]);
      },
    ),
    { seed: 12 },
  );
});

test('a result sent by the client is ignored', async () => {
  const member = await server.createMember();
  await submitQuiz(member, buildAnswers({ pace: 4 }), {
    personalityType: 'tableHost',
    pace: 5,
  });
  expect(await readProfile(member)).toMatchObject({
    personalityType: 'trailSeeker',
    axisScores: { pace: 100 },
  });
});

test('a retake replaces the stored answers', async () => {
  const member = await server.createMember();
  const answers = [1, 2, 3, 4, 4, 3, 2, 1, 2, 2, 3, 3];
  await submitQuiz(member, buildAnswers());
  await submitQuiz(member, answers);
  const rows = await queryRows(
    server.db,
    'SELECT option_no FROM quiz_answers WHERE user_id = $1 ORDER BY question_no',
    [member.id],
  );
  expect(rows.map(row => row.optionNo)).toEqual(answers);
});

test.each([
  ['no answers', undefined],
  ['11 answers', buildAnswers().slice(1)],
  ['13 answers', [...buildAnswers(), 1]],
  ['option 0', buildAnswers({ pace: 0 })],
  ['option 5', buildAnswers({ pace: 5 })],
  ['option 1.5', buildAnswers({ pace: 1.5 })],
  ['a null answer', buildAnswers().with(3, null)],
])(
  'a retake with %s is refused and keeps her result',
  async (_name, answers) => {
    const member = await server.createMember();
    await submitQuiz(member, buildAnswers({ social: 4 }));
    expect((await submitQuiz(member, answers)).status).toBe(400);
    expect((await readProfile(member)).personalityType).toBe('cafeStoryteller');
  },
);

describe('listSharedTraits', () => {
  const scores = { pace: 11, budget: 44, social: 100, planning: 0 };

  test('gives the two most pronounced traits that both have', () => {
    expect(
      listSharedTraits(scores, {
        pace: 22,
        budget: 0,
        social: 89,
        planning: 100,
      }),
    ).toEqual([
      { axis: 'social', level: 'high' },
      { axis: 'pace', level: 'low' },
    ]);
  });

  test('gives none for opposite scores', () => {
    expect(
      listSharedTraits(scores, {
        pace: 56,
        budget: 56,
        social: 44,
        planning: 56,
      }),
    ).toEqual([]);
  });
});
