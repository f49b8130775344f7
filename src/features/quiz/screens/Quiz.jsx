import { useNavigationState } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { quizSchema } from '../../../../common/schemas/quiz';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { getApi } from '../../../services/runtime';
import { setAccount } from '../../sign-in/store/sessionActions';
import { QuizIntro } from '../components/QuizIntro';
import { QuizQuestion } from '../components/QuizQuestion';

const INTRO_INDEX = -1;

export const Quiz = ({ navigation, route }) => {
  const [questionIndex, setQuestionIndex] = useState(INTRO_INDEX);
  const isFirstScreen = useNavigationState(
    state => state.routes[0].key === route.key,
  );
  const form = useSubmitForm({
    schema: quizSchema,
    defaultValues: { answers: [] },
    onSubmit: async values => {
      const { account } = await getApi().put('/v1/me/quiz', values);
      await setAccount(account);
      const { personalityType, axisScores } = account.profile;
      navigation.replace('QuizResult', { personalityType, axisScores });
    },
  });

  const showNext = () => setQuestionIndex(questionIndex + 1);
  const showPrevious = useCallback(
    () => setQuestionIndex(questionIndex - 1),
    [questionIndex],
  );
  const leaveQuiz = () =>
    isFirstScreen ? navigation.replace('Tabs') : navigation.goBack();

  return questionIndex === INTRO_INDEX ? (
    <QuizIntro
      isFirstScreen={isFirstScreen}
      onStart={showNext}
      onLeave={leaveQuiz}
    />
  ) : (
    <QuizQuestion
      form={form}
      index={questionIndex}
      onBack={showPrevious}
      onNext={showNext}
      onLeave={leaveQuiz}
    />
  );
};
