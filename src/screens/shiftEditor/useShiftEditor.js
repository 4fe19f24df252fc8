import { useEffect, useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useAnalytics } from '../../contexts/AnalyticsContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData, useStore } from '../../contexts/SavedDataContext';
import { useToast } from '../../contexts/ToastContext';
import { wallClock } from '../../domain/dates';
import {
  fillShiftForm,
  startShiftForm,
  validateShiftForm,
  withShiftType,
} from '../../domain/forms/shiftForm';
import { latestHabit, likelyDateOf } from '../../domain/habits';
import { findShiftType } from '../../domain/shiftTypes';
import { hasCurrentRates, priceAtCurrentRates, priceAtSavedRates } from '../../domain/snapshots';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEditorQuestions } from './useEditorQuestions';

// Edits the shift with `shiftId`, or starts a new one from a `habit`, on a `date` or for today.
export function useShiftEditor({ shiftId, habit, date }) {
  const { newId } = useAdapters();
  const { t, decimalMark } = useLocale();
  const { settings, shiftTypes, shifts } = useSavedData();
  const analytics = useAnalytics();
  const store = useStore();
  const toast = useToast();
  const [savedShift] = useState(() => shifts.find((shift) => shift.id === shiftId));
  const [id] = useState(() => shiftId ?? newId());
  const questions = useEditorQuestions(savedShift);

  function fill() {
    if (savedShift) return fillShiftForm(savedShift);
    const now = wallClock(new Date());
    if (habit) return startShiftForm(likelyDateOf(habit, now), habit);
    return startShiftForm(date ?? now.date, latestHabit(shifts, shiftTypes));
  }

  const form = useForm({ fill, validate: (typed) => validateShiftForm(typed, decimalMark) });
  const leave = useLeaveGuard(form.isChanged);
  const shiftType = findShiftType(shiftTypes, form.typed.shiftTypeId);

  // "Shift saved" must not linger over a shift that is not saved.
  useEffect(() => toast.dismiss(), [toast]);

  const entry = { ...savedShift, ...form.values, id };
  const price = (usesCurrentRates, type = shiftType) =>
    usesCurrentRates
      ? priceAtCurrentRates(entry, type, settings)
      : priceAtSavedRates(entry, savedShift);

  const canBePriced = !form.problems.date && !form.problems.restMinutes;
  const shift = canBePriced ? price(form.typed.usesCurrentRates) : null;
  const hasOldRates = shift !== null && !hasCurrentRates(shift, shiftType, settings);

  async function save() {
    const now = new Date().toISOString();
    await store.saveShift({ ...shift, createdAt: savedShift?.createdAt ?? now, updatedAt: now });
    analytics.track('shift_saved');
    toast.success(t('editor.saved'));
    leave();
  }

  async function chooseType(shiftTypeId) {
    if (shiftTypeId === shiftType.id) return;
    const chosen = findShiftType(shiftTypes, shiftTypeId);
    const usesCurrentRates = savedShift
      ? await questions.askToApplyRates(chosen, price(false).pay, price(true, chosen).pay)
      : true;
    if (usesCurrentRates === null) return;
    form.change({ ...withShiftType(form.typed, chosen, shifts), usesCurrentRates });
  }

  return {
    form,
    savedShift,
    shift,
    payAtCurrentRates: hasOldRates ? price(true).pay : null,
    chooseType,
    confirmSave: () => questions.confirmLength(shift),
    save,
    leave,
  };
}
