import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { getDevice } from '../../../services/runtime';

/** The empty state of a search, or of a place source that has no candidates. */
export const NoCandidates = ({ city, isSourceEmpty }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = isSourceEmpty ? 'empty' : 'noMatch';

  const [copyQuery] = useAction(async () => {
    await getDevice().clipboard.copyText(city.overpassQuery);
    showToast(t('editor.candidates.queryCopied'));
  });

  return (
    <EmptyState
      icon={isSourceEmpty ? 'albums' : 'search'}
      title={t(`editor.candidates.${state}Title`)}
      message={t(`editor.candidates.${state}Message`)}
    >
      {isSourceEmpty && (
        <Button
          icon="copy-outline"
          label={t('editor.candidates.copyQuery')}
          onPress={copyQuery}
        />
      )}
      <Button
        variant="outline"
        label={t('editor.places.addByHand')}
        onPress={() =>
          navigation.navigate('EditorPlaceForm', { cityId: city.id })
        }
      />
    </EmptyState>
  );
};
