import { StyleSheet, Switch, View } from 'react-native';
import { SPACE, useColors } from '../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `leading` replaces the icon tile. `trailing` replaces the chevron and lies outside the pressable area. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Row>
      <Container
        onPress={onPress && (() => onPress())}
        style={styles.content}
        {...props}
      >
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <Column fill>
          <Text variant="subheading" color={tone === 'error' ? 'error' : 'ink'}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </Column>
        {onPress && trailing === undefined && (
          <Icon name="chevron-forward" color="muted" />
        )}
      </Container>
      {trailing}
    </Row>
  );
};

export const ToggleRow = ({ value, onChange, disabled, ...rowProps }) => {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={SPACE.md}
          trackColor={{ false: colors.outline, true: colors.rose }}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 60,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
});
