import { useAdapters } from '../contexts/AdaptersContext';
import { useLocale } from '../contexts/LocaleContext';
import { useToast } from '../contexts/ToastContext';
import { BackupError } from '../services/backup/BackupError';
import { readPickedFile } from '../services/backup/readPickedFile';
import { useTask } from './useTask';

// A task that has the user pick a file, and hands its name and text to `onPicked`. If either step
// refuses the file, a toast says why.
export function usePickBackup(onPicked) {
  const { pickFile } = useAdapters();
  const { t, format } = useLocale();
  const toast = useToast();

  return useTask(async () => {
    toast.dismiss();
    const file = await pickFile();
    if (!file) return;
    try {
      onPicked({ fileName: file.name, csvText: await readPickedFile(file) });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      toast.error(format.problem(error.problem));
    }
  }, t('failures.readFile'));
}
