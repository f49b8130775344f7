import { ScrollView, View } from 'react-native';
import { createStyles, RADIUS, SIZE, SPACE } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Without `isSelected` the chip is a button; with it, a checkbox. */
export const Chip = ({ label, icon, isSelected, onPress, ...props }) => {
  const styles = useStyles();
  const color = isSelected ? 'white' : 'ink';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

/** A horizontally scrolling row that extends through the screen's gutters. */
export const ChipRow = ({ children, style }) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
};

const useStyles = createStyles(colors => ({
  touchTarget: {
    minHeight: SIZE.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.rose, borderColor: colors.rose },
  label: { fontSize: 14, flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  rowContent: { paddingHorizontal: SPACE.gutter, gap: SPACE.sm },
}));
