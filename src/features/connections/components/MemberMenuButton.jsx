import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { showMemberMenu } from '../../safety/memberActions';

export const MemberMenuButton = ({ member }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="ellipsis-vertical"
      label={t('common.more')}
      onPress={() => showMemberMenu({ navigation, member })}
    />
  );
};
