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

export function inEveryLanguage(key) {
  return LANGUAGES.map((language) => createTranslator(language)(key));
}

export function firstSupported(wishes) {
  return wishes.find((language) => LANGUAGES.includes(language)) ?? 'en';
}
