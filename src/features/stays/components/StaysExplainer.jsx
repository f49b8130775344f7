import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';

const HIGHLIGHTS = [
  { key: 'hosts', icon: 'key', tone: 'primary' },
  { key: 'guests', icon: 'people', tone: 'violet' },
  { key: 'cities', icon: 'map', tone: 'amber' },
];

/** `openedCity` is a city of her registrations whose opening was announced. */
export const StaysExplainer = ({ openedCity }) => {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {openedCity ? (
        <Badge
          tone="success"
          icon="checkmark-circle"
          label={t('stays.openIn', { city: openedCity.name })}
        />
      ) : (
        <Badge icon="time-outline" label={t('stays.comingSoon')} />
      )}
      <Text role="heading" variant="title">
        {t('stays.title')}
      </Text>
      <Text variant="lead" color="muted">
        {t('stays.introduction')}
      </Text>
      <Column>
        {HIGHLIGHTS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`stays.highlights.${key}.title`)}
            subtitle={t(`stays.highlights.${key}.message`)}
          />
        ))}
      </Column>
    </Column>
  );
};
