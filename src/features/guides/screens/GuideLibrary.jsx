import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { CityGrid } from '../components/CityGrid';

/** The guides for a user without tabs: signed out, onboarding or suspended. */
export const GuideLibrary = () => {
  const { t } = useTranslation();
  return (
    <Screen
      offlineMessage={t('guides.offline')}
      header={<Header title={t('guides.title')} />}
    >
      <CityGrid />
    </Screen>
  );
};
