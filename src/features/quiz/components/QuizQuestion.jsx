import { useIsFocused } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QUESTIONS } from '../../../../common/quiz';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { HeaderBar } from '../../../components/Header';
import { BackButton, IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { PageIntro } from '../../../components/PageIntro';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useHardwareBack } from '../../../components/useHardwareBack';
import { SPACE } from '../../../constants/theme';
import { QUESTION_ICONS } from '../appearance';

/** The question at `index`. It writes the chosen option number to the `answers` field of `form`. */
export const QuizQuestion = ({ form, index, onBack, onNext, onLeave }) => {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'answers' });
  useHardwareBack(useIsFocused(), onBack);
  const { id } = QUESTIONS[index];
  const { text, options } = t(`quiz.questions.${id}`, { returnObjects: true });
  const isLast = index === QUESTIONS.length - 1;
  const answer = field.value[index];

  const selectOption = optionNumber => {
    const answers = [...field.value];
    answers[index] = optionNumber;
    field.onChange(answers);
  };

  return (
    <Screen
      offlineMessage={t('quiz.offline')}
      header={
        <HeaderBar>
          <BackButton onPress={onBack} />
          <ProgressBar
            label={t('quiz.progress')}
            percent={(100 * (index + 1)) / QUESTIONS.length}
            style={styles.progress}
          />
          <Text color="muted" aria-live="polite">
            {t('quiz.position', { number: index + 1, total: QUESTIONS.length })}
          </Text>
          <IconButton
            icon="close"
            variant="plain"
            color="muted"
            label={t('quiz.leave')}
            onPress={onLeave}
            style={styles.leaveButton}
          />
        </HeaderBar>
      }
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button
            label={t(isLast ? 'quiz.finish' : 'quiz.next')}
            disabled={!answer}
            requiresConnection={isLast}
            isLoading={form.formState.isSubmitting}
            onPress={isLast ? form.submit : onNext}
          />
        </>
      }
    >
      <ScrollContent key={id} gap="xl" contentStyle={styles.content}>
        <PageIntro icon={QUESTION_ICONS[id]} title={text} />
        <Column role="radiogroup" aria-label={text} gap="md">
          {options.map((label, optionIndex) => (
            <ChoiceRow
              key={label}
              label={label}
              isSelected={answer === optionIndex + 1}
              onPress={() => selectOption(optionIndex + 1)}
            />
          ))}
        </Column>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: { flex: 1 },
  leaveButton: { marginHorizontal: -SPACE.sm },
  content: { paddingTop: SPACE.xl },
});
