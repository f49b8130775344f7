import strings from './en.json';
import { SignIn } from './screens/SignIn';
import { SignInCode } from './screens/SignInCode';
import { Welcome } from './screens/Welcome';

export default {
  strings,
  screens: { signedOut: { Welcome, SignIn, SignInCode } },
};
