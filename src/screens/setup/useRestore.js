import { useState } from 'react';
import { useLocale } from '../../contexts/LocaleContext';
import { useToast } from '../../contexts/ToastContext';
import { usePickBackup } from '../../hooks/usePickBackup';
import { previewRows, readBackup } from '../../services/backup/previewImport';

// Has the user pick a backup at First launch, and hands its shifts to `onRead`.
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
    const rows = readBackup(csvText, []);
    const shifts = rows.unseenRows.map((row) => row.shift);
    if (shifts.length === 0) {
      toast.error(explainNoRows(rows.invalidRows));
      return;
    }
    onRead(shifts);
    setBackup({ fileName, rows, shiftCount: shifts.length });
  });

  // What the import preview shows once the form is saved with these types.
  function importFor(shiftTypes) {
    if (!backup) return null;
    return { fileName: backup.fileName, preview: previewRows(backup.rows, shiftTypes) };
  }

  return { backup, picking, importFor };
}
