import { useLocale } from '../contexts/LocaleContext';
import { useSavedData, useStore } from '../contexts/SavedDataContext';
import { useToast } from '../contexts/ToastContext';
import { useForm } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';

// A screen's form over some of the settings.
export function useSettingsForm({ fill, validate, savedText }) {
  const { decimalMark } = useLocale();
  const { settings } = useSavedData();
  const store = useStore();
  const toast = useToast();

  const form = useForm({
    fill: () => fill(settings, decimalMark),
    validate: (typed) => validate(typed, decimalMark),
  });
  const leave = useLeaveGuard(form.isChanged);

  async function save(changes) {
    await store.updateSettings(changes);
    toast.success(savedText);
    leave();
  }

  return { form, save };
}
