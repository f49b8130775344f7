import strings from './en.json';
import { Onboarding } from './screens/Onboarding';

export default { strings, screens: { onboarding: { Onboarding } } };
