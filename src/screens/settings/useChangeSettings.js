import { useLocale } from '../../contexts/LocaleContext';
import { useStore } from '../../contexts/SavedDataContext';
import { useAttempt } from '../../hooks/useAttempt';

export function useChangeSettings() {
  const { t } = useLocale();
  const store = useStore();
  const attempt = useAttempt(t('failures.save'));

  return (changes) => attempt(() => store.updateSettings(changes));
}
