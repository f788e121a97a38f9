import './plural-rules';
import type { Language } from '@spotter/domain/account/member';
import { createInstance } from 'i18next';
import { usePreferences, type Preferences } from '../device/preferences';
import { deviceLanguageCode } from './device-language';

export const i18n = createInstance();
void i18n.init({
  lng: 'de',
  resources: {},
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
  // Types cannot check a key that is put together. Any console error fails a test.
  saveMissing: true,
  missingKeyHandler: (_, namespace, key) => console.error(`The text ${namespace}:${key} is missing.`),
});

const deviceLanguage: Language = deviceLanguageCode() === 'de' ? 'de' : 'en';
const languageOf = ({ language }: Preferences) => (language === 'system' ? deviceLanguage : language);

export const useLanguage = () => usePreferences(languageOf);
export const currentLanguage = () => languageOf(usePreferences.getState());

type KeyOf<Name> = Name extends `${infer Key}_${'zero' | 'one' | 'other'}` ? Key : Name;
type Values = Record<string, string | number | null | undefined>;
type Translate<Name> = (key: KeyOf<Name>, values?: Values) => string;

export interface Catalog<Name extends string> {
  de: Record<Name, string>;
  en: Record<NoInfer<Name>, string>;
}

export function addTexts<Name extends string>(namespace: string, { de, en }: Catalog<Name>) {
  i18n.addResourceBundle('de', namespace, de);
  i18n.addResourceBundle('en', namespace, en);
}

/**
 * Gives a hook for one feature's texts. `{{name}}` takes a value, and `key_one` with `key_other` follow `count`.
 * Outside React, call the hook's `translate`.
 */
export function defineTexts<Name extends string>(namespace: string, catalog: Catalog<Name>) {
  addTexts(namespace, catalog);
  const translator =
    (lng: Language): Translate<Name> =>
    (key, values) =>
      // Most texts take no value, and i18next's look-up is felt in a screen's first render.
      (!values && catalog[lng][key as Name]) ||
      i18n.t(key as string, { lng, ns: namespace, count: values?.count as number, replace: values });
  const translators = { de: translator('de'), en: translator('en') };
  const useTexts = () => translators[useLanguage()];
  const translate: Translate<Name> = (key, values) => translators[currentLanguage()](key, values);
  return Object.assign(useTexts, { translate });
}
