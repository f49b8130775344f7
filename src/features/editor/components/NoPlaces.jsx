import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

const STATUS_ICONS = { draft: 'create', published: 'eye', removed: 'trash' };

export const NoPlaces = ({ cityId, status, query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query !== '')
    return (
      <EmptyState
        icon="search"
        title={t('filters.noResults')}
        message={t('editor.places.noMatchMessage')}
      />
    );
  return (
    <EmptyState
      icon={STATUS_ICONS[status]}
      title={t(`editor.places.empty.${status}.title`)}
      message={t(`editor.places.empty.${status}.message`)}
    >
      {status === 'draft' && (
        <Button
          label={t('editor.places.choose')}
          onPress={() => navigation.navigate('EditorCandidates', { cityId })}
        />
      )}
    </EmptyState>
  );
};
