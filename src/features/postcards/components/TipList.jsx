import { View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS } from '../../../constants/theme';

export const TipList = ({ tips }) => {
  const styles = useStyles();
  return (
    <Column role="list" gap="md">
      {tips.map((tip, index) => (
        <Row key={index} role="listitem" gap="md" align="flex-start">
          <View style={styles.number}>
            <Text variant="captionStrong" color="primary">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.tip}>{tip}</Text>
        </Row>
      ))}
    </Column>
  );
};

const useStyles = createStyles(colors => ({
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  tip: { flex: 1, paddingTop: 1 },
}));
