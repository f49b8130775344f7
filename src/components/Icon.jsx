import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../constants/theme';

/** Decorative: the control or text beside it carries the label. `color` is a color token. */
export const Icon = memo(({ name, size = 20, color = 'primary', style }) => {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[styles.icon, style]}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
