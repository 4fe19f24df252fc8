import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { QuietText } from '../../components/QuietText';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData, useStore } from '../../contexts/SavedDataContext';
import { isLastActiveType, isTypeInUse } from '../../domain/shiftTypes';
import { useTask } from '../../hooks/useTask';

export function ArchiveCard({ shiftType, form, onDone }) {
  const { t, format } = useLocale();
  const { shiftTypes, shifts } = useSavedData();
  const store = useStore();
  const confirm = useConfirm();

  // Saves the form too, since leaving the screen would otherwise drop what was typed.
  const archiving = useTask(async () => {
    if (!form.check()) return;
    await store.saveShiftType({ ...form.values, archived: !shiftType.archived });
    onDone(shiftType.archived ? t('shiftType.wasRestored') : t('shiftType.wasArchived'));
  }, t('failures.save'));

  const deletion = useTask(async () => {
    const isConfirmed = await confirm({
      title: t('shiftType.deleteTitle'),
      message: t('shiftType.deleteMessage', { type: format.typeName(shiftType.name) }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.deleteShiftType(shiftType.id);
    onDone(t('shiftType.wasDeleted'));
  }, t('failures.delete'));

  if (isLastActiveType(shiftType, shiftTypes)) {
    return <Card title={t('shiftType.archiveOrDelete')} subtitle={t('shiftType.lastActive')} />;
  }

  return (
    <Card
      title={shiftType.archived ? t('shiftType.archived') : t('shiftType.archiveOrDelete')}
      subtitle={t('shiftType.archiveHint')}
    >
      <ActionButton
        icon={shiftType.archived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline'}
        label={shiftType.archived ? t('shiftType.restore') : t('shiftType.archive')}
        onPress={archiving.run}
      />
      {isTypeInUse(shiftType, shifts) ? (
        <QuietText>{t('shiftType.inUse')}</QuietText>
      ) : (
        <ActionButton
          isDestructive
          icon="trash-can-outline"
          label={t('actions.delete')}
          onPress={deletion.run}
        />
      )}
    </Card>
  );
}
