import strings from './en.json';
import { CityMap } from './screens/CityMap';

export default { strings, screens: { everyone: { CityMap } } };
