import { useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useLocale } from '../contexts/LocaleContext';
import { useStore } from '../contexts/SavedDataContext';
import { useToast } from '../contexts/ToastContext';
import { useTask } from '../hooks/useTask';
import { DialogFrame } from './DialogFrame';
import { TextField } from './TextField';

// The same in every language.
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDialog({ onClose }) {
  const { cacheFiles } = useAdapters();
  const { t } = useLocale();
  const store = useStore();
  const toast = useToast();
  const [isWordTyped, setIsWordTyped] = useState(false);

  const deletion = useTask(async () => {
    await cacheFiles.clear();
    await store.deleteAll();
    toast.success(t('deleteAll.done'));
  }, t('failures.deleteAll'));

  return (
    <DialogFrame
      hasInput
      title={t('deleteAll.title')}
      message={t('deleteAll.message')}
      onCancel={onClose}
      action={{
        label: t('actions.delete'),
        isDestructive: true,
        disabled: !isWordTyped,
        isBusy: deletion.isRunning,
        onPress: deletion.run,
      }}
    >
      {/* The field keeps its own text: state passed in through the dialog's portal flickers. */}
      <TextField
        label={t('deleteAll.prompt', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoCorrect={false}
        onChange={(text) => setIsWordTyped(text.trim() === CONFIRMATION_WORD)}
      />
    </DialogFrame>
  );
}
