import { enUS } from 'date-fns/locale/en-US';
import { I18n } from 'i18n-js';
import { en } from './en';

export const DATE_LOCALES = { en: enUS };

export const LANGUAGES = Object.keys(DATE_LOCALES);

const i18n = new I18n({ en });

export function createTranslator(language) {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}

export function inEveryLanguage(key) {
  return LANGUAGES.map((language) => createTranslator(language)(key));
}
