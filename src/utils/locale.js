import { createTranslator, DATE_LOCALES } from '../i18n';
import { createDateFormats } from './dateFormats';
import { createNumberFormats } from './numberFormats';

// Everything needed to put words and figures in front of this user.
export function createLocale({ phoneLocale, language, currencySymbol }) {
  const t = createTranslator(language);
  return {
    ...phoneLocale,
    language,
    t,
    format: {
      ...createNumberFormats({ ...phoneLocale, currencySymbol, t }),
      ...createDateFormats({ ...phoneLocale, dateLocale: DATE_LOCALES[language], t }),
      problem: ({ code, ...details }) => t(`problems.${code}`, details),
      placeInFile: ({ line, column }) =>
        t(column ? 'importPreview.lineAndColumn' : 'importPreview.line', { line, column }),
    },
  };
}
