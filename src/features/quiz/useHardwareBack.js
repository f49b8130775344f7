import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen has focus, Android's back button calls `onBack` instead of leaving the screen. */
export const useHardwareBack = onBack => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return undefined;
    const handleBackPress = () => {
      onBack();
      return true;
    };
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, [isFocused, onBack]);
};
