import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { DebugApp } from './DebugApp';

AppRegistry.registerComponent(name, () => DebugApp);
