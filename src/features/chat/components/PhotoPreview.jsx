import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS, SPACE } from '../../../constants/theme';
import { ChatImage } from './ChatImage';

/** The picked photo, uncropped, so that she sees all that it shows before she sends it. */
export const PhotoPreview = ({ photo, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.preview}>
      <ChatImage
        image={photo}
        resizeMode="contain"
        label={t('chat.composer.preview')}
        style={styles.photo}
      />
      <Text variant="caption" color="muted" style={styles.note}>
        {t('chat.composer.photoPrivacy')}
      </Text>
      <IconButton
        icon="close"
        variant="plain"
        color="muted"
        label={t('chat.composer.removePhoto')}
        onPress={onRemove}
      />
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  preview: {
    padding: SPACE.sm,
    paddingRight: 0,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  photo: {
    width: 128,
    height: 96,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.field,
  },
  note: { flex: 1 },
}));
