import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';

const AREAS = [
  { routeName: 'ReportQueue', icon: 'flag', tone: 'amber' },
  { routeName: 'EditorDeals', icon: 'pricetag', tone: 'violet' },
  { routeName: 'EditorStays', icon: 'home', tone: 'teal' },
];

export const ConsoleAreas = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" align="stretch">
      {AREAS.map(({ routeName, icon, tone }) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.area}
        >
          <Card style={styles.card}>
            <IconTile icon={icon} tone={tone} size={48} />
            <Text variant="subheading" align="center">
              {t(`editor.areas.${routeName}`)}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
});
