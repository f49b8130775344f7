import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showActionMenu } from '../../../components/dialogs';
import { IconButton } from '../../../components/IconButton';
import { useAction } from '../../../components/useAction';
import { confirmTripDeletion } from '../confirmTripDeletion';

export const TripMenuButton = ({ trip, ...buttonProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showMenu] = useAction(() =>
    showActionMenu({
      title: trip.city.name,
      actions: [
        {
          label: t('tripForm.editTitle'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('TripForm', { trip }),
        },
        {
          label: t('trips.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          requiresConnection: true,
          onPress: () => confirmTripDeletion(trip),
        },
      ],
    }),
  );
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('trips.options', { city: trip.city.name })}
      onPress={showMenu}
      {...buttonProps}
    />
  );
};
