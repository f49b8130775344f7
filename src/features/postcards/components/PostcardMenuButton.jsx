import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction, showActionMenu } from '../../../components/dialogs';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { showMemberMenu } from '../../safety/memberActions';
import { deletePostcard, sharePostcard } from '../store/postcardActions';

/** Share, edit and delete for the author; profile, report and block for everyone else. */
export const PostcardMenuButton = ({ postcard, onDeleted, ...buttonProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('postcards.delete.title'),
      message: t('postcards.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deletePostcard(postcard.id);
    showToast(t('postcards.delete.done'));
    onDeleted?.();
  };

  const showAuthorMenu = () =>
    showActionMenu({
      title: t('postcards.menuTitle', { city: postcard.city.name }),
      actions: [
        {
          label: t('postcards.share'),
          icon: 'share',
          requiresConnection: true,
          onPress: () => sharePostcard(postcard),
        },
        {
          label: t('postcards.edit'),
          icon: 'create',
          requiresConnection: true,
          onPress: () => navigation.navigate('PostcardForm', { postcard }),
        },
        {
          label: t('postcards.delete.action'),
          icon: 'trash',
          isDestructive: true,
          requiresConnection: true,
          onPress: confirmDeletion,
        },
      ],
    });

  const [openMenu] = useAction(() =>
    postcard.isOwn
      ? showAuthorMenu()
      : showMemberMenu({ navigation, member: postcard.author }),
  );

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      onPress={openMenu}
      {...buttonProps}
    />
  );
};
