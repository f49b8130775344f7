import { useTranslation } from 'react-i18next';
import { MAX_WISH_CITY_COUNT } from '../../../../common/schemas/trips';
import { confirmAction } from '../../../components/dialogs';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useAction } from '../../../components/useAction';
import { useIsOnline } from '../../../services/connectivity';
import { useAccount } from '../../../services/session';
import { removeWishCity } from '../store/useWishCities';
import { CityRow } from './CityRow';

const RemoveButton = ({ city }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [confirmRemoval] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('wishCities.removeTitle', { city: city.name }),
      message: t('wishCities.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await removeWishCity(city.id);
  });
  return (
    <IconButton
      icon="close"
      variant="plain"
      color="muted"
      label={t('wishCities.remove', { city: city.name })}
      disabled={!isOnline}
      onPress={confirmRemoval}
    />
  );
};

export const WishCityList = ({ cities }) => {
  const { t } = useTranslation();
  const homeCity = useAccount()?.profile.homeCity.name;
  if (cities.length === 0)
    return (
      <EmptyState
        icon="heart"
        title={t('wishCities.emptyTitle')}
        message={t('wishCities.emptyMessage', {
          max: MAX_WISH_CITY_COUNT,
          homeCity,
        })}
      />
    );
  return (
    <Column gap="md">
      <Notice
        tone="primary"
        icon="swap-horizontal"
        message={t('wishCities.explanation', { homeCity })}
      />
      <Column>
        {cities.map(city => (
          <CityRow
            key={city.id}
            city={city}
            subtitle={city.country}
            trailing={<RemoveButton city={city} />}
          />
        ))}
      </Column>
    </Column>
  );
};
