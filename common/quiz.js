export const AXES = ['pace', 'budget', 'social', 'planning'];

export const OPTION_COUNT = 4;

// An answer is an option number from 1 to OPTION_COUNT. Option n adds n - 1 points to the question's axis.
export const QUESTIONS = [
  { id: 'threeDays', axis: 'pace' },
  { id: 'bed', axis: 'budget' },
  { id: 'sharedTable', axis: 'social' },
  { id: 'weekBefore', axis: 'planning' },
  { id: 'firstMorning', axis: 'pace' },
  { id: 'lastDinner', axis: 'budget' },
  { id: 'companion', axis: 'social' },
  { id: 'closedMuseum', axis: 'planning' },
  { id: 'afternoon', axis: 'pace' },
  { id: 'nextCity', axis: 'budget' },
  { id: 'bestMemory', axis: 'social' },
  { id: 'packing', axis: 'planning' },
];

const AXIS_MIDPOINT = 50;
const MAX_SHARED_TRAIT_COUNT = 2;

// Budget affects the match score but not the type, so that the type on her card says nothing about money.
const PERSONALITY_TYPES = {
  slowWanderer: { pace: 'low', social: 'low', planning: 'low' },
  cafeStoryteller: { pace: 'low', social: 'high', planning: 'low' },
  quietCurator: { pace: 'low', social: 'low', planning: 'high' },
  tableHost: { pace: 'low', social: 'high', planning: 'high' },
  trailSeeker: { pace: 'high', social: 'low', planning: 'low' },
  nightSpark: { pace: 'high', social: 'high', planning: 'low' },
  routeMaker: { pace: 'high', social: 'low', planning: 'high' },
  crewCaptain: { pace: 'high', social: 'high', planning: 'high' },
};

export const getAxisLevel = axisScore =>
  axisScore < AXIS_MIDPOINT ? 'low' : 'high';

const calculateAxisScore = (answers, axis) => {
  const axisAnswers = answers.filter(
    (_answer, index) => QUESTIONS[index].axis === axis,
  );
  const points = axisAnswers.reduce((sum, answer) => sum + answer - 1, 0);
  const maxPoints = axisAnswers.length * (OPTION_COUNT - 1);
  return Math.round((100 * points) / maxPoints);
};

/** Returns `{ personalityType, axisScores }` for `answers`, which are in the order of QUESTIONS. */
export const scoreQuiz = answers => {
  const axisScores = Object.fromEntries(
    AXES.map(axis => [axis, calculateAxisScore(answers, axis)]),
  );
  const personalityType = Object.keys(PERSONALITY_TYPES).find(type =>
    Object.entries(PERSONALITY_TYPES[type]).every(
      ([axis, level]) => getAxisLevel(axisScores[axis]) === level,
    ),
  );
  return { personalityType, axisScores };
};

/** Lists up to two `{ axis, level }` that both sets of axis scores have, the most pronounced first. */
export const listSharedTraits = (firstScores, secondScores) => {
  const getStrength = axis =>
    Math.min(
      Math.abs(firstScores[axis] - AXIS_MIDPOINT),
      Math.abs(secondScores[axis] - AXIS_MIDPOINT),
    );
  return AXES.map(axis => ({ axis, level: getAxisLevel(firstScores[axis]) }))
    .filter(({ axis, level }) => getAxisLevel(secondScores[axis]) === level)
    .sort((first, second) => getStrength(second.axis) - getStrength(first.axis))
    .slice(0, MAX_SHARED_TRAIT_COUNT);
};
