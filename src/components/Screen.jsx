import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SPACE } from '../constants/theme';
import { Column } from './Layout';
import { OfflineBanner } from './Notice';
import { useRefreshControl } from './ResourceState';

/** The bottom safe area inset, or 0 above the tab bar, which covers it. */
export const useBottomInset = () => {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
};

/** The `contentContainerStyle` of a full-screen list. */
export const useContentPadding = () => ({
  paddingHorizontal: SPACE.gutter,
  paddingTop: SPACE.xs,
  paddingBottom: useBottomInset() + SPACE.xl,
});

/**
 * The frame of every screen: `header`, offline banner, content and a fixed `footer`, all clear of the
 * keyboard. Without `header`, the content handles the top inset and the offline banner.
 */
export const Screen = ({ header, footer, offlineMessage, children }) => {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header}
      {header && (
        <OfflineBanner message={offlineMessage} style={styles.banner} />
      )}
      <Column fill>{children}</Column>
      {footer && (
        <Column
          gap="sm"
          style={[styles.footer, { paddingBottom: bottomInset + SPACE.lg }]}
        >
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
};

/** Scrolling content with the screen's gutters. `gap` is a key of SPACE. */
export const ScrollContent = ({
  gap = 'gutter',
  onRefresh,
  contentStyle,
  ...props
}) => {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        useContentPadding(),
        { gap: SPACE[gap] },
        contentStyle,
      ]}
      {...props}
    />
  );
};

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
  content: { flexGrow: 1 },
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
}));
