import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAction } from '../../../components/useAction';
import { getDevice } from '../../../services/runtime';
import { FACT_ICONS, PHONE_ICONS } from '../appearance';
import { SourceNote } from './SourceNote';

const CardTitle = ({ icon, tone, title }) => (
  <Row gap="md">
    <IconTile icon={icon} tone={tone} size={40} />
    <Column fill>
      <Text variant="subheading">{title}</Text>
    </Column>
  </Row>
);

export const PhoneCard = ({
  phone: { kind, label, number, note, sources },
}) => {
  const { t } = useTranslation();
  const [call] = useAction(() => getDevice().links.callNumber(number));
  return (
    <Card>
      <CardTitle icon={PHONE_ICONS[kind]} title={label} />
      {Boolean(note) && <Text>{note}</Text>}
      <Button
        isCompact
        variant={kind === 'helpline' ? 'outline' : 'primary'}
        icon="call"
        label={t('essentials.call', { number })}
        onPress={call}
      />
      <SourceNote sources={sources} />
    </Card>
  );
};

export const FactCard = ({
  fact: { topic, title, text, localText, year, sources },
  driverPhrase,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <CardTitle icon={FACT_ICONS[topic]} tone="blue" title={title} />
      <Text>{text}</Text>
      {Boolean(localText) && (
        <Button
          isCompact
          variant="outline"
          label={t('place.showDriver')}
          onPress={() =>
            navigation.navigate('LargeText', {
              title: t('place.showDriver'),
              intro: driverPhrase,
              text: localText,
              translation: title,
            })
          }
        />
      )}
      <SourceNote sources={sources} year={year} />
    </Card>
  );
};
