import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS, useColors } from '../constants/theme';
import { Gradient } from './Gradient';

const WIDTH_TRANSITION = {
  transitionProperty: 'width',
  transitionDuration: 250,
};

/** `percent` is 0 to 100. `trackColor` is a color token. */
export const ProgressBar = ({ percent, label, trackColor = 'line', style }) => {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View
        style={[styles.track, WIDTH_TRANSITION, { width: `${percent}%` }]}
      >
        <Gradient style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 8,
    minWidth: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
