import strings from './en.json';
import { Follows } from './screens/Follows';

export default { strings, screens: { member: { Follows } } };
