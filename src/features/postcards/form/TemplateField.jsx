import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { POSTCARD_TEMPLATES } from '../../../../common/schemas/postcards';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, RADIUS, SPACE } from '../../../constants/theme';
import { PostcardCanvas } from '../templates/PostcardCanvas';

const THUMBNAIL_WIDTH = 68;

// Always landscape, so that the row keeps its height.
const Thumbnail = memo(({ photo, ...canvasProps }) => (
  <PostcardCanvas
    {...canvasProps}
    photo={photo && { ...photo, width: 4, height: 3 }}
    width={THUMBNAIL_WIDTH}
  />
));

export const TemplateField = ({ control, photo, city }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'template' });
  return (
    <Row
      role="radiogroup"
      aria-label={t('postcards.form.template')}
      align="stretch"
    >
      {POSTCARD_TEMPLATES.map(template => {
        const isSelected = template === field.value;
        return (
          <Touchable
            key={template}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`postcards.templates.${template}`)}
            onPress={() => field.onChange(template)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={styles.thumbnail}>
              <Thumbnail template={template} photo={photo} city={city} />
            </View>
            <Text
              variant="captionStrong"
              color={isSelected ? 'primary' : 'ink'}
            >
              {t(`postcards.templates.${template}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  thumbnail: { flexGrow: 1, justifyContent: 'center' },
}));
