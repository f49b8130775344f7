import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CAPTION_LENGTH } from '../../../../common/schemas/postcards';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/Toast';
import {
  getInitialValues,
  getPostcardContent,
  postcardFormSchema,
} from '../form/formValues';
import { OriginField } from '../form/OriginField';
import { PhotoPreviewField } from '../form/PhotoPreviewField';
import { PostcardRenderer } from '../form/PostcardRenderer';
import { TemplateField } from '../form/TemplateField';
import { TipFields } from '../form/TipFields';
import { updatePostcard } from '../store/postcardActions';
import {
  discardPendingPostcard,
  enqueuePostcard,
} from '../store/postcardOutbox';

/** Makes a postcard, edits the published `postcard`, or replaces the outbox's `failedItem`. */
export const PostcardForm = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { postcard, failedItem } = route.params ?? {};
  const rendererRef = useRef(null);

  const savePostcard = async values => {
    const draft = {
      content: getPostcardContent(values),
      city: values.city,
      photo: values.photo,
      render: await rendererRef.current.renderImage(),
    };
    if (postcard) {
      await updatePostcard(postcard.id, draft);
      showToast(t('postcards.form.saved'));
    } else {
      await enqueuePostcard(draft);
      if (failedItem) await discardPendingPostcard(failedItem);
    }
    if (navigation.isFocused()) navigation.goBack();
  };

  const form = useSubmitForm({
    schema: postcardFormSchema,
    defaultValues: getInitialValues({ postcard, failedItem }),
    onSubmit: savePostcard,
  });
  const { control } = form;
  const [template, photo, city, caption] = useWatch({
    control,
    name: ['template', 'photo', 'city', 'caption'],
  });
  const canvasProps = { template, city, caption };

  return (
    <View style={styles.container}>
      {photo && (
        <PostcardRenderer ref={rendererRef} photo={photo} {...canvasProps} />
      )}
      <FormScreen
        header={
          <Header title={t(postcard ? 'postcards.edit' : 'postcards.new')} />
        }
        form={form}
        {...(!postcard && {
          submitLabel: t('postcards.form.publish'),
          requiresConnection: false,
          offlineMessage: t('postcards.form.offline'),
        })}
      >
        <OriginField form={form} />
        <TemplateField control={control} photo={photo} city={city} />
        {/* Directly above the caption field, so that it stays in view with the keyboard open. */}
        <PhotoPreviewField control={control} {...canvasProps} />
        <TextField
          control={control}
          name="caption"
          label={t('postcards.form.caption')}
          placeholder={t('postcards.form.captionPlaceholder')}
          counterMax={MAX_CAPTION_LENGTH}
          multiline
        />
        <TipFields control={control} />
        <Notice
          tone="primary"
          icon="shield-checkmark-outline"
          message={t('postcards.form.privacy')}
        />
      </FormScreen>
    </View>
  );
};

const styles = StyleSheet.create({
  // Without clipping, the offscreen renderer would show during the slide transition.
  container: { flex: 1, overflow: 'hidden' },
});
