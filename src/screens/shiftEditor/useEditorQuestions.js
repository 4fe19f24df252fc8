import { useConfirm } from '../../contexts/ConfirmContext';
import { useLocale } from '../../contexts/LocaleContext';
import { lastsFullDay } from '../../domain/duration';

export function useEditorQuestions(savedShift) {
  const confirm = useConfirm();
  const { t, format } = useLocale();

  async function confirmLength(shift) {
    const wasConfirmedBefore = savedShift && lastsFullDay(savedShift);
    if (!lastsFullDay(shift) || wasConfirmedBefore) return true;
    return confirm({
      title: t('editor.fullDayTitle'),
      message: t('editor.fullDayMessage', { time: format.time(shift.startTime) }),
      confirmLabel: t('editor.fullDayConfirm'),
    });
  }

  function askToApplyRates(shiftType, savedPay, currentPay) {
    return confirm({
      title: t('editor.whichRatesTitle'),
      message: t('editor.whichRatesMessage', {
        savedPay: format.money(savedPay),
        currentPay: format.money(currentPay),
        type: format.typeName(shiftType.name),
      }),
      confirmLabel: t('editor.applyCurrentRates'),
      cancelLabel: t('editor.keepSavedRates'),
    });
  }

  return { confirmLength, askToApplyRates };
}
