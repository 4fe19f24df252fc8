import { createTranslator, DATE_LOCALES } from '../i18n';
import { KIND_BY_FIRST_NAME } from '../i18n/firstTypeNames';
import { createDateFormats } from './dateFormats';
import { createNumberFormats } from './numberFormats';

// Everything needed to put words and figures in front of this user.
export function createLocale({ phoneLocale, language, currencySymbol }) {
  const t = createTranslator(language);

  // A name that the app gave is shown in this language. One that the user chose stays as it is.
  function typeName(name) {
    const kind = KIND_BY_FIRST_NAME.get(name);
    return kind ? t(`kinds.${kind}`) : name;
  }

  return {
    ...phoneLocale,
    language,
    t,
    format: {
      ...createNumberFormats({ ...phoneLocale, currencySymbol, t }),
      ...createDateFormats({ ...phoneLocale, dateLocale: DATE_LOCALES[language], t }),
      typeName,
      problem: ({ code, ...details }) => t(`problems.${code}`, details),
      placeInFile: ({ line, column }) =>
        t(column ? 'importPreview.lineAndColumn' : 'importPreview.line', { line, column }),
    },
  };
}
