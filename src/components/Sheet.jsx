import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, RADIUS, SPACE } from '../constants/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const SLIDE_IN = {
  animationName: {
    from: { transform: [{ translateY: 80 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

/** A bottom sheet over a backdrop that fills its parent. `isTall` fixes its height, for search results. */
export const SheetPanel = ({ title, footer, isTall, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.backdrop, { paddingTop: top + SPACE.xxl }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.panel,
          isTall && styles.tallPanel,
          SLIDE_IN,
          { paddingBottom: bottom + SPACE.lg },
        ]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            variant="plain"
            color="muted"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

/** Mount it while it is open. Dialogs and toasts appear beneath it, so close it before showing one. */
export const Sheet = props => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={props.title}
    onRequestClose={props.onClose}
  >
    <SheetPanel {...props} />
  </Modal>
);

const useStyles = createStyles(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.background,
  },
  tallPanel: { flexGrow: 1 },
  header: {
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.md,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.gutter, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gutter },
}));
