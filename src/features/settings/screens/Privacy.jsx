import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';

const AUDIENCES = [
  { key: 'members', icon: 'people', tone: 'primary' },
  { key: 'matches', icon: 'sparkles', tone: 'violet' },
  { key: 'connections', icon: 'chatbubbles', tone: 'blue' },
  { key: 'editors', icon: 'shield-checkmark', tone: 'amber' },
  { key: 'nobody', icon: 'lock-closed', tone: 'success' },
];

export const Privacy = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScrollContent gap="md">
        {AUDIENCES.map(({ key, icon, tone }) => (
          <Card key={key}>
            <Row gap="md">
              <IconTile icon={icon} tone={tone} />
              <Text role="heading" variant="subheading" style={styles.title}>
                {t(`privacy.${key}.title`)}
              </Text>
            </Row>
            <Text color="muted">{t(`privacy.${key}.detail`)}</Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({ title: { flex: 1 } });
