import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  listMissingFields,
  MAX_SELECTION_COUNT,
} from '../../../../common/schemas/editorPlaces';
import { Button } from '../../../components/Button';
import { useAction } from '../../../components/useAction';
import { changeStatus } from '../placeActions';

const isComplete = place => listMissingFields(place).length === 0;

/** Opens the incomplete `drafts` one after another, and publishes the complete ones together. */
export const DraftActions = ({ cityId, drafts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completeDrafts = drafts
    .filter(isComplete)
    .slice(0, MAX_SELECTION_COUNT);
  const queuedIds = drafts
    .filter(place => !isComplete(place))
    .map(place => place.id);
  const [publishDrafts, isPublishing] = useAction(() =>
    changeStatus({ cityId, places: completeDrafts, status: 'published' }),
  );

  return (
    <>
      {queuedIds.length > 0 && (
        <Button
          icon="create-outline"
          label={t('editor.places.finishDrafts', { count: queuedIds.length })}
          onPress={() =>
            navigation.navigate('EditorPlaceForm', {
              cityId,
              placeId: queuedIds[0],
              queuedIds,
            })
          }
        />
      )}
      {completeDrafts.length > 0 && (
        <Button
          variant={queuedIds.length > 0 ? 'soft' : 'primary'}
          label={t('editor.places.publishDrafts', {
            count: completeDrafts.length,
          })}
          isLoading={isPublishing}
          requiresConnection
          onPress={publishDrafts}
        />
      )}
    </>
  );
};
