import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { languageFor } from '../i18n';
import { createLocale } from '../utils/locale';
import { useAdapters } from './AdaptersContext';
import { useSavedData } from './SavedDataContext';

const LocaleContext = createContext(null);

// Android does not restart an app when its owner changes the language or the clock format.
function usePhoneLocale() {
  const { readPhoneLocale } = useAdapters();
  const [phoneLocale, setPhoneLocale] = useState(readPhoneLocale);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setPhoneLocale(readPhoneLocale());
    });
    return () => subscription.remove();
  }, [readPhoneLocale]);

  return phoneLocale;
}

export function LocaleProvider({ children }) {
  const phoneLocale = usePhoneLocale();
  const { settings } = useSavedData();
  const language = languageFor(settings?.language, phoneLocale.languages);
  const currencySymbol = settings?.currencySymbol ?? '';

  const locale = useMemo(
    () => createLocale({ phoneLocale, language, currencySymbol }),
    [phoneLocale, language, currencySymbol],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale() {
  return useContext(LocaleContext);
}
