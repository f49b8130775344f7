import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useAction } from '../../../components/useAction';
import { getDevice } from '../../../services/runtime';

const DATA_CREDITS = [
  {
    key: 'openStreetMap',
    icon: 'map',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'geoNames', icon: 'earth', url: 'https://www.geonames.org' },
  {
    key: 'barcelona',
    icon: 'business',
    url: 'https://opendata-ajuntament.barcelona.cat',
  },
  { key: 'tips', icon: 'bulb' },
];

const DESIGN_CREDITS = [
  { key: 'fonts', icon: 'text', url: 'https://openfontlicense.org' },
  { key: 'icons', icon: 'shapes', url: 'https://ionic.io/ionicons' },
];

export const Credits = () => {
  const { t } = useTranslation();
  const [openUrl] = useAction(url => getDevice().links.openUrl(url));

  const renderCredit = ({ key, icon, url }) => (
    <ListRow
      key={key}
      role={url && 'link'}
      icon={icon}
      tone="teal"
      title={t(`credits.${key}.title`)}
      subtitle={t(`credits.${key}.detail`)}
      onPress={url && (() => openUrl(url))}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('credits.title')} subtitle={t('credits.subtitle')} />
      }
    >
      <ScrollContent>
        <RowGroup title={t('credits.data')}>
          {DATA_CREDITS.map(renderCredit)}
        </RowGroup>
        <RowGroup title={t('credits.design')}>
          {DESIGN_CREDITS.map(renderCredit)}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};
