import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AXES, getAxisLevel } from '../../../../common/quiz';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';

/** The four axes, for use on a tinted card. */
export const AxisBars = ({ axisScores }) => {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {AXES.map(axis => (
        <Row key={axis}>
          <Text variant="caption" color="muted" style={styles.label}>
            {t(`axes.${axis}.name`)}
          </Text>
          <ProgressBar
            label={t(`axes.${axis}.name`)}
            percent={axisScores[axis]}
            trackColor="background"
            style={styles.bar}
          />
          <Text variant="captionStrong" align="right" style={styles.label}>
            {t(`axes.${axis}.${getAxisLevel(axisScores[axis])}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({ label: { minWidth: 62 }, bar: { flex: 1 } });
