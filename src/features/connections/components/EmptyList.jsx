import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

/** `listName` is conversations, received or sent. */
export const EmptyList = ({ listName, icon }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t(`connections.${listName}.emptyTitle`)}
      message={t(`connections.${listName}.emptyMessage`)}
    >
      <Button
        label={t('connections.findMatches')}
        onPress={() => navigation.navigate('Discover')}
      />
    </EmptyState>
  );
};
