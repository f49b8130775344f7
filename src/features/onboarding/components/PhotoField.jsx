import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import { useAction } from '../../../components/useAction';
import { createStyles, RADIUS } from '../../../constants/theme';
import { getDevice } from '../../../services/runtime';

/** Edits two form values: `photoId`, the stored photo at `storedPhotoUrl`, and `pickedPhoto`, its replacement. */
export const PhotoField = ({ control, storedPhotoUrl }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field: photoId, fieldState } = useController({
    control,
    name: 'photoId',
  });
  const { field: pickedPhoto } = useController({
    control,
    name: 'pickedPhoto',
  });
  const hasPhoto = Boolean(pickedPhoto.value || photoId.value);

  const replacePhoto = photo => {
    pickedPhoto.onChange(photo);
    photoId.onChange(null);
  };

  const [pickPhoto] = useAction(async () => {
    const photo = await getDevice().photoPicker.pickPhoto();
    if (photo) replacePhoto(photo);
  });

  return (
    <FieldFrame error={fieldState.error}>
      <Row gap="lg">
        <View style={styles.frame}>
          <Icon name="person" size={36} />
          {photoId.value && (
            <RemoteImage
              imageUrl={storedPhotoUrl}
              size="small"
              label={t('profileForm.photo')}
              style={styles.photo}
            />
          )}
          {pickedPhoto.value && (
            <Image
              source={{ uri: pickedPhoto.value.uri }}
              aria-label={t('profileForm.photo')}
              style={styles.photo}
            />
          )}
        </View>
        <Column fill gap="xs">
          <Row wrap>
            <Button
              variant="soft"
              isCompact
              icon="image-outline"
              label={t(
                hasPhoto ? 'profileForm.changePhoto' : 'profileForm.addPhoto',
              )}
              onPress={pickPhoto}
            />
            {hasPhoto && (
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={t('profileForm.removePhoto')}
                onPress={() => replacePhoto(null)}
              />
            )}
          </Row>
          <Text variant="caption" color="muted">
            {t('profileForm.photoHint')}
          </Text>
        </Column>
      </Row>
    </FieldFrame>
  );
};

const useStyles = createStyles(colors => ({
  frame: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
  photo: { position: 'absolute', inset: 0 },
}));
