import strings from './en.json';
import { Credits } from './screens/Credits';
import { DeleteAccount } from './screens/DeleteAccount';
import { Privacy } from './screens/Privacy';
import { Settings } from './screens/Settings';

export default {
  strings,
  screens: {
    member: { Settings, Privacy, Credits },
    signedIn: { DeleteAccount },
  },
};
