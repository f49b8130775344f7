import { StyleSheet } from 'react-native';
import { BRAND_GRADIENT, FIXED_COLORS } from '../constants/theme';
import { getDevice } from '../services/runtime';

const SCRIM_COLORS = [
  FIXED_COLORS.scrimClear,
  FIXED_COLORS.scrim,
  FIXED_COLORS.scrimDeep,
];

/** `direction` is horizontal or vertical. */
export const Gradient = ({
  colors = BRAND_GRADIENT,
  direction = 'horizontal',
  ...props
}) => {
  const device = getDevice();
  return <device.Gradient colors={colors} direction={direction} {...props} />;
};

/** Darkens the bottom of a picture, under white text. */
export const Scrim = ({ height = '50%' }) => (
  <Gradient
    colors={SCRIM_COLORS}
    direction="vertical"
    style={[styles.scrim, { height }]}
  />
);

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
