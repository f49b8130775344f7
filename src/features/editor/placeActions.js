import { t } from 'i18next';
import { listMissingFields } from '../../../common/schemas/editorPlaces';
import { confirmAction, showActionMenu } from '../../components/dialogs';
import { showToast } from '../../components/Toast';
import { movePlace, saveStatus } from './store/useEditorPlaces';

export const changeStatus = async ({ cityId, places, status }) => {
  await saveStatus(cityId, { placeIds: places.map(place => place.id), status });
  showToast(
    t(`editor.places.toasts.${status}`, {
      count: places.length,
      name: places[0].name,
    }),
  );
};

/** `firstPlace` heads the section that `place` is in. */
export const showPlaceMenu = ({ cityId, place, firstPlace }) => {
  const setStatus = status => changeStatus({ cityId, places: [place], status });
  const confirmRemove = async () => {
    const isConfirmed = await confirmAction({
      title: t('editor.places.removeTitle', { name: place.name }),
      message: t('editor.places.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await setStatus('removed');
  };

  const actions = [
    {
      isAvailable:
        place.status === 'draft' && listMissingFields(place).length === 0,
      label: t('editor.places.publish'),
      icon: 'eye-outline',
      onPress: () => setStatus('published'),
    },
    {
      isAvailable: place.status !== 'removed' && place !== firstPlace,
      label: t('editor.places.moveToTop'),
      icon: 'arrow-up-outline',
      onPress: () =>
        movePlace(cityId, { placeId: place.id, beforePlaceId: firstPlace.id }),
    },
    {
      isAvailable: place.status === 'published',
      label: t('editor.places.unpublish'),
      icon: 'eye-off-outline',
      onPress: () => setStatus('draft'),
    },
    {
      isAvailable: place.status === 'removed',
      label: t('editor.places.restore'),
      icon: 'arrow-undo-outline',
      onPress: () => setStatus('draft'),
    },
    {
      isAvailable: place.status !== 'removed',
      label: t('common.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmRemove,
    },
  ];
  return showActionMenu({
    title: place.name,
    actions: actions
      .filter(action => action.isAvailable)
      .map(action => ({ ...action, requiresConnection: true })),
  });
};
