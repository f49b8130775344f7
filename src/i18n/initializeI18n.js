// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import sharedStrings from './en.json';

/** Merges every feature's strings into one namespace, so each can add `errors` and `validation` keys. */
export const initializeI18n = featureStrings => {
  i18next.use(initReactI18next).init({
    lng: 'en',
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  for (const strings of [sharedStrings, ...featureStrings])
    i18next.addResourceBundle('en', 'translation', strings, true);
};
