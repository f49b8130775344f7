import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { TextButton } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { RADIUS } from '../../../constants/theme';
import { AxisBars } from './AxisBars';
import { PersonalityPicture } from './PersonalityPicture';

const CardHeading = ({ personalityType, title, subtitle, children }) => (
  <Row gap="md">
    <PersonalityPicture
      personalityType={personalityType}
      style={styles.picture}
    />
    <Column fill>
      <Text variant="subheading">{title}</Text>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </Column>
    {children}
  </Row>
);

export const QuizInvitation = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <Card tone="primary" gap="md">
      <CardHeading
        personalityType="crewCaptain"
        title={t('quiz.invitationTitle')}
        subtitle={t('quiz.invitationMessage')}
      />
      <Button
        variant="outline"
        isCompact
        label={t('quiz.invitationAction')}
        onPress={onPress}
      />
    </Card>
  );
};

/** `onRetake` is given on her own profile only. */
export const PersonalityCard = ({ personalityType, axisScores, onRetake }) => {
  const { t } = useTranslation();
  if (!personalityType)
    return onRetake ? <QuizInvitation onPress={onRetake} /> : null;
  return (
    <Card tone="primary" gap="md">
      <CardHeading
        personalityType={personalityType}
        title={t(`personalities.${personalityType}.name`)}
        subtitle={t(`personalities.${personalityType}.tagline`)}
      >
        {onRetake && <TextButton label={t('quiz.retake')} onPress={onRetake} />}
      </CardHeading>
      <AxisBars axisScores={axisScores} />
    </Card>
  );
};

const styles = StyleSheet.create({
  picture: { width: 48, borderRadius: RADIUS.sm },
});
