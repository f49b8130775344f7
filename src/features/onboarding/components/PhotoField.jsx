import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { usePhotoFields } from '../../../components/form/usePhotoFields';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS } from '../../../constants/theme';

/** `storedPhotoUrl` is the image of the form's initial `photoId`. */
export const PhotoField = ({ control, storedPhotoUrl }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { storedId, pickedPhoto, hasPhoto, error, pickPhoto, removePhoto } =
    usePhotoFields({ control, idName: 'photoId', pickedName: 'pickedPhoto' });

  return (
    <FieldFrame error={error}>
      <Row gap="lg">
        <View style={styles.frame}>
          <Icon name="person" size={36} />
          {storedId && (
            <RemoteImage
              imageUrl={storedPhotoUrl}
              size="small"
              label={t('profileForm.photo')}
              style={styles.photo}
            />
          )}
          {pickedPhoto && (
            <Image
              source={{ uri: pickedPhoto.uri }}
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
                onPress={removePhoto}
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
