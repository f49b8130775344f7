import { t } from 'i18next';
import { confirmAction, showActionMenu } from '../../components/dialogs';
import { showErrorToast, showToast } from '../../components/Toast';
import { blockMember } from './store/useBlockedMembers';

const confirmBlock = async ({ navigation, member }) => {
  const name = member.displayName;
  const isConfirmed = await confirmAction({
    title: t('block.title', { name }),
    message: t('block.message'),
    confirmLabel: t('block.action'),
  });
  if (!isConfirmed) return;
  await blockMember(member.id);
  showToast(t('block.done', { name }));
  // Any screen in the stack can be about the blocked member.
  navigation.popTo('Tabs');
};

const buildSafetyActions = ({ navigation, member, connectionId, source }) => [
  {
    label: t('report.action'),
    icon: 'flag',
    requiresConnection: true,
    onPress: () =>
      navigation.navigate('Report', { member, connectionId, source }),
  },
  {
    label: t('block.action'),
    icon: 'ban',
    isDestructive: true,
    requiresConnection: true,
    onPress: () => confirmBlock({ navigation, member }).catch(showErrorToast),
  },
];

/** Report and Block, for a screen that already shows the profile. */
export const showSafetyMenu = options =>
  showActionMenu({
    title: options.member.displayName,
    actions: buildSafetyActions(options),
  });

/** `options` is `{ navigation, member, connectionId?, source? }`. */
export const showMemberMenu = options => {
  const { navigation, member } = options;
  return showActionMenu({
    title: member.displayName,
    actions: [
      {
        label: t('memberMenu.viewProfile'),
        icon: 'person',
        onPress: () => navigation.navigate('Member', { memberId: member.id }),
      },
      ...buildSafetyActions(options),
    ],
  });
};
