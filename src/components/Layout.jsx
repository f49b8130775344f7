import { StyleSheet, View } from 'react-native';
import { buildTokenStyles, SPACE } from '../constants/theme';

// `gap` is a key of SPACE. `fill` takes the remaining space of the parent.

export const Column = ({ gap, fill, style, ...props }) => (
  <View style={[gapStyles[gap], fill && styles.fill, style]} {...props} />
);

export const Row = ({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  fill,
  style,
  ...props
}) => (
  <View
    style={[
      styles.row,
      gapStyles[gap],
      { alignItems: align, justifyContent: justify },
      wrap && styles.wrap,
      fill && styles.fill,
      style,
    ]}
    {...props}
  />
);

const gapStyles = StyleSheet.create(buildTokenStyles('gap', SPACE));

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
