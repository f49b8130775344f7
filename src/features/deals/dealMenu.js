import { t } from 'i18next';
import { confirmAction, showActionMenu } from '../../components/dialogs';
import { showToast } from '../../components/Toast';
import { deleteDeal, setDealActivation } from './store/useEditorDeals';

const toggleActivation = async ({ id, active }) => {
  await setDealActivation(id, !active);
  showToast(t(active ? 'editorDeals.switchedOff' : 'editorDeals.switchedOn'));
};

const confirmDeletion = async deal => {
  const isConfirmed = await confirmAction({
    title: t('editorDeals.deleteTitle'),
    message: t('editorDeals.deleteMessage', { title: deal.title }),
    confirmLabel: t('common.delete'),
  });
  if (!isConfirmed) return;
  await deleteDeal(deal.id);
  showToast(t('editorDeals.deleted'));
};

export const showDealMenu = ({ deal, onEdit }) =>
  showActionMenu({
    title: deal.title,
    actions: [
      { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
      {
        label: t(
          deal.active ? 'editorDeals.switchOff' : 'editorDeals.switchOn',
        ),
        icon: deal.active ? 'eye-off-outline' : 'eye-outline',
        requiresConnection: true,
        onPress: () => toggleActivation(deal),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        requiresConnection: true,
        onPress: () => confirmDeletion(deal),
      },
    ],
  });
