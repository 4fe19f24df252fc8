import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData, useStore } from '../../contexts/SavedDataContext';
import { renamedFirstTypes } from '../../domain/shiftTypes';
import { useAttempt } from '../../hooks/useAttempt';
import { languageFor, nameOfKind, namesOfKind } from '../../i18n';

export function useChangeLanguage() {
  const { t, languages } = useLocale();
  const { shiftTypes } = useSavedData();
  const store = useStore();
  const attempt = useAttempt(t('failures.save'));

  async function changeLanguage(setting) {
    const renamedTypes = renamedFirstTypes(shiftTypes, {
      givenNamesOf: namesOfKind,
      nameOf: (kind) => nameOfKind(kind, languageFor(setting, languages)),
    });
    for (const shiftType of renamedTypes) await store.saveShiftType(shiftType);
    await store.updateSettings({ language: setting });
  }

  return (setting) => attempt(() => changeLanguage(setting));
}
