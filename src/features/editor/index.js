import strings from './en.json';
import { EditorConsole } from './screens/EditorConsole';

export default { strings, screens: { editor: { EditorConsole } } };
