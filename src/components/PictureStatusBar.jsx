import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS } from '../constants/theme';
import { Gradient } from './Gradient';

const SCRIM_COLORS = [FIXED_COLORS.scrim, FIXED_COLORS.scrimClear];

/** Light status bar icons over a scrim, for a screen whose picture lies under the status bar. */
export const PictureStatusBar = () => {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Gradient
        colors={SCRIM_COLORS}
        direction="vertical"
        style={[styles.scrim, { height: top * 1.8 }]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
