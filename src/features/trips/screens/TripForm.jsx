import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { tripSchema } from '../../../../common/schemas/trips';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { useIsOnline } from '../../../services/connectivity';
import { TripFields } from '../components/TripFields';
import { confirmTripDeletion } from '../confirmTripDeletion';
import { saveTrip } from '../store/useTrips';

// Visibility has no default, so that she never shares her dates by accident.
const buildTripValues = trip => ({
  cityId: trip?.city.id ?? null,
  startDate: trip?.startDate ?? null,
  endDate: trip?.endDate ?? null,
  purpose: trip?.purpose ?? 'leisure',
  visibility: trip?.visibility ?? null,
});

/** Edits the route's `trip`, or adds one. */
export const TripForm = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const trip = route.params?.trip;
  const [newTripId] = useState(() => uuid.v4());
  const [isDeleted, setIsDeleted] = useState(false);
  const [requestDeletion] = useAction(async () =>
    setIsDeleted(await confirmTripDeletion(trip)),
  );
  const form = useSubmitForm({
    schema: tripSchema,
    defaultValues: buildTripValues(trip),
    guardsChanges: !isDeleted,
    onSubmit: async values => {
      await saveTrip(trip?.id ?? newTripId, values);
      showToast(t('trips.saved'));
      navigation.goBack();
    },
  });

  // Leaves after the render that disables the unsaved-changes guard.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <FormScreen
      form={form}
      submitLabel={t('tripForm.submit')}
      header={
        <Header title={t(trip ? 'tripForm.editTitle' : 'trips.add')}>
          {trip && (
            <IconButton
              icon="trash-outline"
              color="error"
              label={t('trips.delete')}
              disabled={!isOnline}
              onPress={requestDeletion}
            />
          )}
        </Header>
      }
    >
      <TripFields form={form} knownCity={trip?.city} />
    </FormScreen>
  );
};
