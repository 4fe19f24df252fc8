import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { fillSetupForm, typeFieldName, validateSetupForm } from '../../domain/forms/setupForm';
import { fillShiftTypeForm } from '../../domain/forms/shiftTypeForm';
import { defaultSettings } from '../../domain/settings';
import { createShiftType, FIRST_KINDS } from '../../domain/shiftTypes';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';

export function useSetupForm() {
  const { newId } = useAdapters();
  const { t, decimalMark, weekStart } = useLocale();
  const { shifts, shiftTypes } = useSavedData();
  const today = useToday();

  function startingPoint() {
    const firstTypes = FIRST_KINDS.map((kind) =>
      createShiftType({ id: newId(), kind, name: t(`kinds.${kind}`) }),
    );
    return {
      settings: defaultSettings({ today, weekStart }),
      // Shifts that outlived their settings still need their types.
      shiftTypes: shifts.length > 0 ? shiftTypes : firstTypes,
    };
  }

  const form = useForm({
    fill: () => fillSetupForm(startingPoint(), decimalMark),
    validate: (typed) => validateSetupForm(typed, decimalMark),
  });
  const { typeForms } = form.typed;

  function addType() {
    const typeForm = fillShiftTypeForm(createShiftType({ id: newId() }), decimalMark);
    form.change({ typeForms: [...typeForms, typeForm] });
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

  return { ...form, addType, removeType, typeField };
}
