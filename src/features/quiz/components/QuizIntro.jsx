import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { RADIUS } from '../../../constants/theme';
import { useAccount } from '../../../services/session';
import { PersonalityPicture } from './PersonalityPicture';

const PICTURE_ROWS = [
  ['slowWanderer', 'nightSpark', 'trailSeeker'],
  ['quietCurator', 'routeMaker', 'tableHost'],
];

export const QuizIntro = ({ isFirstScreen, onStart, onLeave }) => {
  const { t } = useTranslation();
  const hasResult = Boolean(useAccount()?.profile.personalityType);
  return (
    <Screen
      header={<Header isRoot={isFirstScreen} />}
      offlineMessage={t('quiz.offline')}
      footer={
        <>
          <Button label={t('quiz.start')} onPress={onStart} />
          {isFirstScreen && (
            <Button
              variant="plain"
              label={t('quiz.postpone')}
              onPress={onLeave}
            />
          )}
        </>
      }
    >
      <ScrollContent gap="xl" contentStyle={styles.content}>
        <Column aria-hidden gap="sm">
          {PICTURE_ROWS.map(types => (
            <Row key={types[0]}>
              {types.map(type => (
                <PersonalityPicture
                  key={type}
                  personalityType={type}
                  style={styles.picture}
                />
              ))}
            </Row>
          ))}
        </Column>
        <Column gap="sm">
          <Text role="heading" variant="title">
            {t('quiz.introTitle')}
          </Text>
          <Text variant="lead" color="muted">
            {t('quiz.introMessage')}
          </Text>
        </Column>
        <Column gap="sm">
          <Notice
            tone="primary"
            icon="lock-closed-outline"
            message={t('quiz.introPrivacy')}
          />
          {hasResult && (
            <Notice
              tone="primary"
              icon="refresh-outline"
              message={t('quiz.retakeNote')}
            />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  picture: { flex: 1, borderRadius: RADIUS.lg },
});
