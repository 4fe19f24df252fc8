import { ActionButton } from '../../components/ActionButton';
import { FormPage } from '../../components/FormPage';
import { useLocale } from '../../contexts/LocaleContext';
import { useDeleteShift } from '../../hooks/useDeleteShift';
import { DetailsCard } from './DetailsCard';
import { OldRatesCard } from './OldRatesCard';
import { ShiftPreview } from './ShiftPreview';
import { TypeChoice } from './TypeChoice';
import { useShiftEditor } from './useShiftEditor';
import { WhenCard } from './WhenCard';

export function ShiftEditorScreen({ route }) {
  const { t } = useLocale();
  const editor = useShiftEditor(route.params ?? {});
  const { form, savedShift, shift, payAtCurrentRates } = editor;
  const hasOldRates = payAtCurrentRates !== null;
  const deleteShift = useDeleteShift(editor.leave);

  return (
    <FormPage
      form={form}
      confirmSave={editor.confirmSave}
      onSave={editor.save}
      summary={<ShiftPreview shift={shift} hasOldRates={hasOldRates} />}
    >
      <TypeChoice
        savedShift={savedShift}
        value={form.typed.shiftTypeId}
        onChange={editor.chooseType}
      />
      <WhenCard form={form} />
      <DetailsCard form={form} />
      {hasOldRates && (
        <OldRatesCard
          savedPay={shift.pay}
          currentPay={payAtCurrentRates}
          onApply={() => form.change({ usesCurrentRates: true })}
        />
      )}
      {savedShift && (
        <ActionButton
          isDestructive
          icon="trash-can-outline"
          label={t('actions.delete')}
          onPress={() => deleteShift(savedShift)}
        />
      )}
    </FormPage>
  );
}
