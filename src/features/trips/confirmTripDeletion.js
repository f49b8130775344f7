import { t } from 'i18next';
import { confirmAction } from '../../components/dialogs';
import { showToast } from '../../components/Toast';
import { deleteTrip } from './store/useTrips';

/** Asks before deleting `trip`. Resolves to true if it was deleted. */
export const confirmTripDeletion = async trip => {
  const isConfirmed = await confirmAction({
    title: t('trips.deleteTitle', { city: trip.city.name }),
    message: t('trips.deleteMessage'),
    confirmLabel: t('common.delete'),
  });
  if (!isConfirmed) return false;
  await deleteTrip(trip.id);
  showToast(t('trips.deleted'));
  return true;
};
