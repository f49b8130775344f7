import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/theme';

/** An address or a phrase in the local language, large enough to read at arm's length. */
export const LargeText = ({ route }) => {
  const { title, intro, text, detail, translation } = route.params;
  return (
    <Screen>
      <Header title={title} />
      <ScrollContent>
        <Card tone="primary" gap="xl" style={styles.card}>
          {Boolean(intro) && (
            <Text variant="heading" color="primary" align="center">
              {intro}
            </Text>
          )}
          <Text
            selectable
            variant="title"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.text}
          >
            {text}
          </Text>
          {detail && (
            <Text
              selectable
              variant="label"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.detail}
            >
              {detail}
            </Text>
          )}
        </Card>
        <Text color="muted" align="center">
          {translation}
        </Text>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.xxl,
    borderRadius: RADIUS.xl,
  },
  text: { fontSize: 40, lineHeight: 52 },
  detail: { fontSize: 30, lineHeight: 40 },
});
