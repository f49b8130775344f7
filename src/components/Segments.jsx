import { View } from 'react-native';
import { createStyles, RADIUS, SIZE, SPACE } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` lists `{ value, label }`. */
export const Segments = ({ options, value, onChange, style }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.list, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'muted'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    flexGrow: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  label: { fontSize: 14 },
}));
