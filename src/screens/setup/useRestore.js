import { useState } from 'react';
import { useLocale } from '../../contexts/LocaleContext';
import { useToast } from '../../contexts/ToastContext';
import { usePickBackup } from '../../hooks/usePickBackup';
import { previewImport } from '../../services/backup/previewImport';

// Has the user pick a backup at First launch, and hands its rows to `onRead`.
export function useRestore(onRead) {
  const { t, format } = useLocale();
  const toast = useToast();
  const [backup, setBackup] = useState(null);

  function explainNoRows([invalidRow]) {
    if (!invalidRow) return t('restore.empty');
    return t('restore.allInvalid', {
      place: format.placeInFile(invalidRow),
      problem: format.problem(invalidRow.problem),
    });
  }

  const picking = usePickBackup(({ fileName, csvText }) => {
    const { newRows, invalidRows } = previewImport(csvText, { shifts: [], shiftTypes: [] });
    if (newRows.length === 0) {
      toast.error(explainNoRows(invalidRows));
      return;
    }
    onRead(newRows);
    setBackup({ fileName, csvText, shiftCount: newRows.length });
  });

  // What the import preview shows once the form is saved with these types.
  function importFor(shiftTypes) {
    if (!backup) return null;
    const preview = previewImport(backup.csvText, { shifts: [], shiftTypes });
    return { fileName: backup.fileName, preview };
  }

  return { backup, picking, importFor };
}
