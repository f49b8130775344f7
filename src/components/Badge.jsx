import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useColors } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const SOLID_TONES = {
  overlay: { background: 'scrim', foreground: 'white' },
  rose: { background: 'rose', foreground: 'white' },
  white: { background: 'white', foreground: 'rose' },
  neutral: { background: 'field', foreground: 'ink' },
};

/** A non-interactive pill. `tone` is a key of SOLID_TONES, or a color token that has a tint. */
export const Badge = ({ label, icon, tone = 'primary', style }) => {
  const colors = useColors();
  const { background, foreground } = SOLID_TONES[tone] ?? {
    background: `${tone}Tint`,
    foreground: tone,
  };
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
