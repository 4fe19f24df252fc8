import { useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { fillSetupForm, typeFieldName, validateSetupForm } from '../../domain/forms/setupForm';
import { fillShiftTypeForm } from '../../domain/forms/shiftTypeForm';
import { restoreSetup } from '../../domain/restore';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createShiftType, FIRST_KINDS } from '../../domain/shiftTypes';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';

export function useSetupForm() {
  const { newId } = useAdapters();
  const { t, decimalMark, weekStart } = useLocale();
  const saved = useSavedData();
  const today = useToday();
  const [addedTypeIds, setAddedTypeIds] = useState([]);

  const firstTypes = () =>
    FIRST_KINDS.map((kind) => createShiftType({ id: newId(), kind, name: t(`kinds.${kind}`) }));

  function fill() {
    const settings = { ...DEFAULT_SETTINGS, weekStart };
    // Shifts that outlived their settings still need their types.
    const shiftTypes = saved.shifts.length > 0 ? saved.shiftTypes : firstTypes();
    return fillSetupForm({ settings, shiftTypes }, decimalMark);
  }

  const form = useForm({ fill, validate: (typed) => validateSetupForm(typed, today, decimalMark) });
  const { typeForms, currencySymbol } = form.typed;

  function fillFromBackup(rows) {
    const restored = restoreSetup(rows, firstTypes());
    const settings = { ...restored.settings, currencySymbol };
    const shiftTypes = restored.shiftTypes.map((shiftType) => ({
      ...shiftType,
      id: shiftType.id ?? newId(),
    }));
    form.change(fillSetupForm({ settings, shiftTypes }, decimalMark));
  }

  function addType() {
    const typeForm = fillShiftTypeForm(createShiftType({ id: newId() }), decimalMark);
    form.change({ typeForms: [...typeForms, typeForm] });
    setAddedTypeIds([...addedTypeIds, typeForm.id]);
  }

  function removeType(typeForm) {
    form.change({ typeForms: typeForms.filter((other) => other !== typeForm) });
  }

  function changeType(typeForm, changes) {
    form.change({
      typeForms: typeForms.map((other) => (other === typeForm ? { ...other, ...changes } : other)),
    });
  }

  const typeField = (typeForm, name) => ({
    value: typeForm[name],
    onChange: (value) => changeType(typeForm, { [name]: value }),
    ...form.feedback(typeFieldName(typeForm, name)),
  });

  return { ...form, fillFromBackup, addedTypeIds, addType, removeType, typeField };
}
