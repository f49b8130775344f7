import strings from './en.json';
import { EditorStays } from './screens/EditorStays';
import { Stays } from './screens/Stays';

export default {
  strings,
  screens: { member: { Stays }, editor: { EditorStays } },
  pushTargets: { stays: () => ['Stays'] },
};
