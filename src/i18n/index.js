import { enUS as englishDates } from 'date-fns/locale/en-US';
import { es as spanishDates } from 'date-fns/locale/es';
import { I18n } from 'i18n-js';
import { en } from './en';
import { es } from './es';

export const TEXTS = { en, es };
export const DATE_LOCALES = { en: englishDates, es: spanishDates };
export const LANGUAGES = Object.keys(TEXTS);

const i18n = new I18n(TEXTS);

export function createTranslator(language) {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}

// The language in the settings, or else the first of the phone's that the app has.
export function languageFor(setting, phoneLanguages) {
  return [setting, ...phoneLanguages].find((language) => LANGUAGES.includes(language)) ?? 'en';
}
