import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { placeSchema } from '../../../../common/schemas/editorPlaces';
import { ButtonPair } from '../../../components/ButtonPair';
import { Card } from '../../../components/Card';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { ErrorNotice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { CurationFields, IdentityFields } from '../components/PlaceFields';
import { PlaceSummary } from '../components/PlaceSummary';
import { withEditorPlaces } from '../components/withEditorCity';
import { buildPlaceValues } from '../placeValues';
import { savePlace } from '../store/useEditorPlaces';

const PlaceForm = ({ title, city, place, otherPlaces, onSaved }) => {
  const { t } = useTranslation();
  const [placeId] = useState(() => place?.id ?? uuid.v4());
  const isPublished = place?.status === 'published';
  const form = useSubmitForm({
    schema: placeSchema,
    defaultValues: buildPlaceValues(place),
    onSubmit: async values => {
      await savePlace(city.id, { placeId, values });
      showToast(
        t(`editor.places.toasts.${values.status}`, {
          count: 1,
          name: values.name,
        }),
      );
      onSaved();
    },
  });

  const buildSubmitProps = (status, labelKey) => ({
    label: t(labelKey),
    isLoading:
      form.formState.isSubmitting && form.getValues('status') === status,
    requiresConnection: true,
    onPress: () => {
      form.setValue('status', status);
      form.submit();
    },
  });

  const identityFields = <IdentityFields form={form} city={city} />;
  return (
    <Screen
      header={<Header title={title} subtitle={city.name} />}
      offlineMessage={t('common.offlineForm')}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <ButtonPair
            secondary={buildSubmitProps(
              'draft',
              isPublished
                ? 'editor.places.unpublish'
                : 'editor.placeForm.saveDraft',
            )}
            primary={buildSubmitProps(
              'published',
              isPublished ? 'common.save' : 'editor.places.publish',
            )}
          />
        </>
      }
    >
      <ScrollContent>
        {place ? (
          <Card>
            <PlaceSummary place={place} />
          </Card>
        ) : (
          identityFields
        )}
        <CurationFields form={form} city={city} otherPlaces={otherPlaces} />
        {place && identityFields}
      </ScrollContent>
    </Screen>
  );
};

/** Edits `placeId`, or adds a place. After a save it opens the next id in the optional `queuedIds`. */
export const EditorPlaceForm = withEditorPlaces(
  ({ city, places, route, navigation }) => {
    const { t } = useTranslation();
    const { placeId, queuedIds = [] } = route.params;
    const place = places.find(({ id }) => id === placeId);
    const queueNumber = queuedIds.indexOf(placeId) + 1;
    const nextPlaceId = queuedIds[queueNumber];
    const title =
      queuedIds.length > 1
        ? t('editor.placeForm.queueTitle', {
            queueNumber,
            draftCount: queuedIds.length,
          })
        : t(`editor.placeForm.${place ? 'editTitle' : 'newTitle'}`);

    return (
      <PlaceForm
        key={placeId}
        title={title}
        city={city}
        place={place}
        otherPlaces={places.filter(other => other !== place)}
        onSaved={() =>
          nextPlaceId
            ? navigation.setParams({ placeId: nextPlaceId })
            : navigation.goBack()
        }
      />
    );
  },
);
