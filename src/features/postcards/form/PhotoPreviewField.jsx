import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Touchable } from '../../../components/Touchable';
import { usePhotoPicker } from '../../../components/usePhotoPicker';
import { CARD_SHADOW, createStyles, SPACE } from '../../../constants/theme';
import { getPhotoAspectRatio } from '../templates/layout';
import { PostcardCanvas } from '../templates/PostcardCanvas';

// A portrait preview is narrower, so that all of it fits the screen.
const MAX_PHOTO_HEIGHT_RATIO = 0.38;

/** The live preview. Pressing it picks the `photo` value. */
export const PhotoPreviewField = ({ control, ...canvasProps }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'photo' });
  const photo = field.value;
  const width = Math.min(
    windowSize.width - 2 * SPACE.gutter,
    windowSize.height * MAX_PHOTO_HEIGHT_RATIO * getPhotoAspectRatio(photo),
  );
  const label = t(`postcards.form.${photo ? 'changePhoto' : 'choosePhoto'}`);

  const pickPhoto = usePhotoPicker(field.onChange);

  return (
    <FieldFrame error={fieldState.error}>
      <Touchable aria-label={label} onPress={pickPhoto} style={styles.preview}>
        <PostcardCanvas {...canvasProps} photo={photo} width={width} />
        <View style={photo ? styles.cornerPrompt : styles.centerPrompt}>
          <Badge
            icon="image-outline"
            tone={photo ? 'overlay' : 'white'}
            label={label}
            style={!photo && styles.largeBadge}
          />
        </View>
      </Touchable>
    </FieldFrame>
  );
};

const useStyles = createStyles(colors => ({
  preview: {
    alignSelf: 'center',
    boxShadow: `${CARD_SHADOW}, 0 0 0 1px ${colors.line}`,
  },
  cornerPrompt: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
  centerPrompt: { position: 'absolute', top: '33%', alignSelf: 'center' },
  largeBadge: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
}));
