import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { HeaderBar } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { FIXED_COLORS } from '../../../constants/theme';
import { ChatImage } from './ChatImage';

const MAX_ZOOM_SCALE = 4;

export const PhotoViewer = ({ image, label, onClose }) => {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView
        maximumZoomScale={MAX_ZOOM_SCALE}
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
        {/* The bubble's cached copy shows until the full size loads, and offline. */}
        <ChatImage
          image={image}
          size="medium"
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        <ChatImage
          image={image}
          size="full"
          resizeMode="contain"
          label={label}
          style={StyleSheet.absoluteFill}
        />
      </ScrollView>
      <HeaderBar isFloating>
        <IconButton
          icon="close"
          variant="overlay"
          label={t('common.close')}
          onPress={onClose}
        />
      </HeaderBar>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: FIXED_COLORS.night },
  content: { flexGrow: 1 },
});
