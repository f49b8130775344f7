import { createStyles, RADIUS, SPACE } from '../constants/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ChoiceRow = ({
  label,
  description,
  icon,
  isSelected,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && (
        <Icon name={icon} size={22} color={isSelected ? 'white' : 'primary'} />
      )}
      <Column fill>
        <Text variant="label" color={isSelected ? 'white' : 'ink'}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" color={isSelected ? 'white' : 'muted'}>
            {description}
          </Text>
        )}
      </Column>
      <Icon name="checkmark" color={isSelected ? 'white' : 'transparent'} />
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  row: {
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.rose, borderColor: colors.rose },
}));
