import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ColorSchemeContext } from './src/constants/theme';
import { Root } from './src/navigation/Root';
import { setRuntime } from './src/services/runtime';

export const App = ({ device, services }) => {
  setRuntime({ device, services });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ColorSchemeContext value={useColorScheme()}>
          <Root />
        </ColorSchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
