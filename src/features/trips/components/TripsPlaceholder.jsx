import { useTranslation } from 'react-i18next';
import { Spinner } from '../../../components/ResourceState';
import { Text } from '../../../components/Text';

/** The loading or failed state of a profile's trips section. */
export const TripsPlaceholder = ({ error }) => {
  const { t } = useTranslation();
  return error ? (
    <Text color="muted">{t('trips.unavailable')}</Text>
  ) : (
    <Spinner />
  );
};
