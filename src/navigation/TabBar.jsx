import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, RADIUS, SPACE } from '../constants/theme';

const useNoBadgeCount = () => 0;

const TabButton = ({
  tab: { name, icon, useBadgeCount = useNoBadgeCount },
  isSelected,
  onPress,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount
          ? t('tabs.withBadge', { name: label, count: badgeCount })
          : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <View>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={24}
          color={color}
        />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

export const TabBar = ({ tabs, state, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 30,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: -6, left: 15 },
  label: { fontSize: 12, lineHeight: 16 },
}));
