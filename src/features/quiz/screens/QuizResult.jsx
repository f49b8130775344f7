import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/theme';
import { AxisBars } from '../components/AxisBars';
import { PersonalityPicture } from '../components/PersonalityPicture';

export const QuizResult = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { personalityType, axisScores } = route.params;
  return (
    <Screen
      header={
        <Header
          isRoot={!navigation.canGoBack()}
          title={t('quiz.resultTitle')}
        />
      }
      footer={
        <Button
          label={t('quiz.seeMatches')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
        />
      }
    >
      <ScrollContent gap="lg">
        <PersonalityPicture
          personalityType={personalityType}
          style={styles.picture}
        >
          <Text
            role="heading"
            variant="title"
            color="white"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {t(`personalities.${personalityType}.name`)}
          </Text>
        </PersonalityPicture>
        <Text variant="lead">
          {t(`personalities.${personalityType}.description`)}
        </Text>
        <Card tone="primary">
          <AxisBars axisScores={axisScores} />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.lg,
  },
  name: { padding: SPACE.sm },
});
