import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { CityCover } from '../../../components/CityCover';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Scrim } from '../../../components/Gradient';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAction } from '../../../components/useAction';
import { RADIUS, SPACE } from '../../../constants/theme';
import { getDevice } from '../../../services/runtime';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Edits two form values: `coverId`, the stored cover of `city`, and `pickedCover`, its replacement. */
export const CoverField = ({
  form: { control, setValue, formState },
  city,
}) => {
  const { t } = useTranslation();
  const [coverId, pickedCover] = useWatch({
    control,
    name: ['coverId', 'pickedCover'],
  });
  const hasCover = Boolean(coverId || pickedCover);

  const replaceCover = photo => {
    setValue('pickedCover', photo, CHANGE_OPTIONS);
    setValue('coverId', null, CHANGE_OPTIONS);
  };

  const [pickCover] = useAction(async () => {
    const photo = await getDevice().photoPicker.pickPhoto();
    if (photo) replaceCover(photo);
  });

  return (
    <FieldFrame
      label={t('editor.introduction.cover')}
      hint={t('editor.introduction.coverHint')}
      error={formState.errors.coverId}
    >
      <CityCover
        city={{ ...city, coverUrl: coverId && city.coverUrl }}
        coverImage={pickedCover?.uri}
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
            `editor.introduction.${hasCover ? 'changeCover' : 'addCover'}`,
          )}
          onPress={pickCover}
        />
        {hasCover && (
          <Button
            variant="plain"
            isCompact
            label={t('editor.introduction.removeCover')}
            onPress={() => replaceCover(null)}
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
