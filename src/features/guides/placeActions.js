import { t } from 'i18next';
import { showErrorToast, showToast } from '../../components/Toast';
import { getDevice } from '../../services/runtime';
import { changeSavedPlace } from './store/useSavedPlaces';

export const openPlace = (navigation, { guide, place }) =>
  navigation.push(place.section === 'neighborhood' ? 'Neighborhood' : 'Place', {
    cityId: guide.city.id,
    placeId: place.id,
  });

/** Returns the IconButton props of the bookmark. */
export const buildSaveAction = ({ guide, place, isSaved }) => ({
  icon: isSaved ? 'bookmark' : 'bookmark-outline',
  label: t(isSaved ? 'place.unsave' : 'place.save', { name: place.name }),
  onPress: () =>
    changeSavedPlace({
      placeId: place.id,
      cityId: guide.city.id,
      isSaved: !isSaved,
    }).catch(showErrorToast),
});

const formatFullAddress = ({ guide, place }) =>
  t('place.fullAddress', { address: place.address, city: guide.city.name });

export const copyAddress = async ({ guide, place }) => {
  await getDevice().clipboard.copyText(
    place.localAddress ?? formatFullAddress({ guide, place }),
  );
  showToast(t('place.addressCopied'));
};

export const sharePlace = ({ guide, place }) =>
  getDevice().share.shareText({
    title: place.name,
    message: [
      place.name,
      formatFullAddress({ guide, place }),
      `https://www.openstreetmap.org/?mlat=${place.lat}&mlon=${place.lon}&zoom=17`,
    ].join('\n'),
  });
