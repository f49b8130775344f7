import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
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
            <Row gap="md" align="flex-start">
              <IconTile icon={icon} tone={tone} />
              <Column fill gap="xs">
                <SectionTitle title={t(`privacy.${key}.title`)} />
                <Text color="muted">{t(`privacy.${key}.detail`)}</Text>
              </Column>
            </Row>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
};
