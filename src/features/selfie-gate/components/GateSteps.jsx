import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS } from '../../../constants/theme';

const Step = ({ name, isDone }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const step = t(`gate.steps.${name}`);
  return (
    <Column
      fill
      gap="sm"
      accessible
      role="img"
      aria-label={t(isDone ? 'gate.steps.done' : 'gate.steps.open', { step })}
    >
      <View style={[styles.bar, isDone && styles.doneBar]} />
      <Text
        variant={isDone ? 'captionStrong' : 'caption'}
        color={isDone ? 'ink' : 'muted'}
      >
        {step}
      </Text>
    </Column>
  );
};

export const GateSteps = ({ gate }) => (
  <Row align="flex-start">
    <Step name="own" isDone={gate.stage !== 'capture'} />
    <Step name="other" isDone={gate.hasOtherSelfie} />
    <Step name="confirm" isDone={gate.stage === 'awaitingConfirmation'} />
  </Row>
);

const useStyles = createStyles(colors => ({
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  doneBar: { backgroundColor: colors.primary },
}));
