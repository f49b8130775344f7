import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { CityCover } from '../../../components/CityCover';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { usePhotoFields } from '../../../components/form/usePhotoFields';
import { Scrim } from '../../../components/Gradient';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/theme';

export const CoverField = ({ control, city }) => {
  const { t } = useTranslation();
  const { storedId, pickedPhoto, hasPhoto, error, pickPhoto, removePhoto } =
    usePhotoFields({ control, idName: 'coverId', pickedName: 'pickedCover' });

  return (
    <FieldFrame
      label={t('editor.introduction.cover')}
      hint={t('editor.introduction.coverHint')}
      error={error}
    >
      <CityCover
        city={{ ...city, coverUrl: storedId && city.coverUrl }}
        coverImage={pickedPhoto?.uri}
        style={styles.cover}
      >
        <Scrim />
        <Text
          variant="title"
          color="white"
          numberOfLines={1}
          style={styles.name}
        >
          {city.name}
        </Text>
      </CityCover>
      <Row wrap>
        <Button
          variant="soft"
          isCompact
          icon="image-outline"
          label={t(
            `editor.introduction.${hasPhoto ? 'changeCover' : 'addCover'}`,
          )}
          onPress={pickPhoto}
        />
        {hasPhoto && (
          <Button
            variant="plain"
            isCompact
            label={t('editor.introduction.removeCover')}
            onPress={removePhoto}
          />
        )}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  cover: {
    minHeight: 210,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.lg,
  },
  name: { margin: SPACE.lg },
});
