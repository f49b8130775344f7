import { useState } from 'react';
import { createStyles, SPACE } from '../constants/theme';
import { HeaderBar } from './Header';
import { BackButton, IconButton } from './IconButton';
import { PictureStatusBar } from './PictureStatusBar';
import { Text } from './Text';

/** Returns `[isCollapsed, scrollProps]` for a scroll view under a CoverHeader. */
export const useHeaderCollapse = collapseOffset => {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const onScroll = event =>
    setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset);
  return [isCollapsed, { onScroll, scrollEventThrottle: 32 }];
};

/** Buttons over a picture, which become a solid titled bar once `isCollapsed`. `actions` lists IconButton props. */
export const CoverHeader = ({
  title,
  actions = [],
  isCollapsed,
  isRoot,
  buttonVariant = 'overlay',
}) => {
  const styles = useStyles();
  const variant = isCollapsed ? 'outline' : buttonVariant;
  return (
    <HeaderBar isFloating style={isCollapsed && styles.collapsedBar}>
      {variant === 'overlay' && <PictureStatusBar />}
      {!isRoot && <BackButton variant={variant} />}
      <Text variant="heading" numberOfLines={1} style={styles.title}>
        {isCollapsed && title}
      </Text>
      {actions.map((action, index) => (
        <IconButton key={index} variant={variant} {...action} />
      ))}
    </HeaderBar>
  );
};

const useStyles = createStyles(colors => ({
  collapsedBar: {
    gap: SPACE.xs,
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  title: { flex: 1, marginLeft: SPACE.xs },
}));
