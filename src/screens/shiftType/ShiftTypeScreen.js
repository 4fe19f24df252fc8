import { useState } from 'react';
import { Card } from '../../components/Card';
import { FormPage } from '../../components/FormPage';
import {
  OwnOvertimeRateField,
  RateAndHoursFields,
  TypeNameField,
  UsualRestField,
} from '../../components/ShiftTypeFields';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData, useStore } from '../../contexts/SavedDataContext';
import { useToast } from '../../contexts/ToastContext';
import { fillShiftTypeForm, validateShiftTypeForm } from '../../domain/forms/shiftTypeForm';
import { createShiftType, findShiftType } from '../../domain/shiftTypes';
import { writeNumber } from '../../domain/validation/typedNumbers';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { ArchiveCard } from './ArchiveCard';

export function ShiftTypeScreen({ route }) {
  const { newId } = useAdapters();
  const { t, format, decimalMark } = useLocale();
  const { settings, shiftTypes } = useSavedData();
  const store = useStore();
  const toast = useToast();
  const [id] = useState(() => route.params?.shiftTypeId ?? newId());
  const [savedType] = useState(() => findShiftType(shiftTypes, id));
  const otherTypes = shiftTypes.filter((shiftType) => shiftType.id !== id);

  function fill() {
    const shiftType = savedType ?? createShiftType({ id });
    return fillShiftTypeForm({ ...shiftType, name: format.typeName(shiftType.name) }, decimalMark);
  }

  const form = useForm({
    fill,
    validate: (typed) => validateShiftTypeForm(typed, otherTypes, decimalMark),
  });
  const leave = useLeaveGuard(form.isChanged);

  function finish(message) {
    toast.success(message);
    leave();
  }

  async function save(shiftType) {
    await store.saveShiftType(shiftType);
    finish(t('shiftType.saved'));
  }

  return (
    <FormPage form={form} onSave={save}>
      <Card title={t('shiftType.nameAndPay')} subtitle={t('rates.newShiftsOnly')}>
        <TypeNameField field={form.field} />
        <RateAndHoursFields field={form.field} />
        <UsualRestField field={form.field} />
        <OwnOvertimeRateField
          field={form.field}
          generalRate={writeNumber(settings.overtimeRate, decimalMark)}
        />
      </Card>
      {savedType && <ArchiveCard shiftType={savedType} form={form} onDone={finish} />}
    </FormPage>
  );
}
