import strings from './en.json';
import { EditorCandidates } from './screens/EditorCandidates';
import { EditorCity } from './screens/EditorCity';
import { EditorCityForm } from './screens/EditorCityForm';
import { EditorConsole } from './screens/EditorConsole';
import { EditorDriverPhrase } from './screens/EditorDriverPhrase';
import { EditorEssentialForm } from './screens/EditorEssentialForm';
import { EditorEssentials } from './screens/EditorEssentials';
import { EditorIntroduction } from './screens/EditorIntroduction';
import { EditorPlaceForm } from './screens/EditorPlaceForm';
import { EditorPlaces } from './screens/EditorPlaces';

export default {
  strings,
  screens: {
    editor: {
      EditorConsole,
      EditorCity,
      EditorCityForm,
      EditorIntroduction,
      EditorEssentials,
      EditorEssentialForm,
      EditorDriverPhrase,
      EditorCandidates,
      EditorPlaces,
      EditorPlaceForm,
    },
  },
};
