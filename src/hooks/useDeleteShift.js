import { useCallback } from 'react';
import { useConfirm } from '../contexts/ConfirmContext';
import { useLocale } from '../contexts/LocaleContext';
import { useStore } from '../contexts/SavedDataContext';
import { useToast } from '../contexts/ToastContext';
import { useAttempt } from './useAttempt';

export function useDeleteShift(onDeleted) {
  const { t, format } = useLocale();
  const store = useStore();
  const confirm = useConfirm();
  const toast = useToast();
  const attempt = useAttempt(t('failures.delete'));

  return useCallback(
    async (shift) => {
      const isConfirmed = await confirm({
        title: t('deleteShift.title'),
        message: t('deleteShift.message', {
          type: format.typeName(shift.shiftTypeName),
          date: format.date(shift.date, 'dayAndDate'),
          times: format.times(shift),
        }),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;

      await attempt(async () => {
        await store.deleteShift(shift.id);
        toast.success(t('deleteShift.done'));
        onDeleted?.();
      });
    },
    [t, format, store, confirm, toast, attempt, onDeleted],
  );
}
