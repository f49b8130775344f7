import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme';
import { BackButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The top row of a screen, below the status bar. `isFloating` lays it over a picture or a map. */
export const HeaderBar = ({ isFloating, style, children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <Row
      gap="md"
      justify="space-between"
      style={[
        styles.bar,
        isFloating && styles.floating,
        { paddingTop: Math.max(top, SPACE.lg) + SPACE.sm },
        style,
      ]}
    >
      {children}
    </Row>
  );
};

/** `isRoot` shows the large title of a tab, without a back button. `children` are icon buttons. */
export const Header = ({ title, subtitle, isRoot, onBack, children }) => (
  <HeaderBar>
    {!isRoot && <BackButton onPress={onBack} />}
    <Column fill>
      {title && (
        <Text
          role="heading"
          variant={isRoot ? 'title' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </Text>
      )}
      {Boolean(subtitle) && (
        <Text
          variant={isRoot ? 'body' : 'caption'}
          color="muted"
          numberOfLines={2}
        >
          {subtitle}
        </Text>
      )}
    </Column>
    {children}
  </HeaderBar>
);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
