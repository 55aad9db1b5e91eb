// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import {createInstance} from 'i18next';

import * as en from './en';
import * as es from './es';
import * as ptBR from './pt-BR';

const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = [
  {code: 'en', name: 'English'},
  {code: 'es', name: 'Español'},
  {code: 'pt-BR', name: 'Português (Brasil)'},
];

export const NAMESPACES = Object.keys(en);

function getPrimarySubtag(languageTag) {
  return languageTag.split('-')[0].toLowerCase();
}

/** Returns the first supported language among BCP 47 `languageTags`, ignoring regions. */
export function resolveLanguage(languageTags) {
  const matches = languageTags.flatMap(tag =>
    LANGUAGES.filter(
      ({code}) => getPrimarySubtag(code) === getPrimarySubtag(tag),
    ),
  );
  return matches[0]?.code ?? DEFAULT_LANGUAGE;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    ns: NAMESPACES,
    defaultNS: 'common',
    resources: {en: {...en}, es: {...es}, 'pt-BR': {...ptBR}},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show up as entities.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
