import { useAdapters } from '../../contexts/AdaptersContext';
import { useAnalytics } from '../../contexts/AnalyticsContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useToast } from '../../contexts/ToastContext';
import { localDate } from '../../domain/dates';
import { useLongTask } from '../../hooks/useLongTask';
import { writeBackup } from '../../services/backup/writeBackup';
import { useChangeSettings } from './useChangeSettings';

export function useExportCsv() {
  const { cacheFiles, shareFile } = useAdapters();
  const analytics = useAnalytics();
  const { t } = useLocale();
  const { shifts } = useSavedData();
  const toast = useToast();
  const changeSettings = useChangeSettings();

  return useLongTask(async () => {
    if (shifts.length === 0) {
      toast.notice(t('nothingToExport'));
      return;
    }
    const today = localDate(new Date());
    const uri = await cacheFiles.writeText(`clockpenny-backup-${today}.csv`, writeBackup(shifts));
    const wasShared = await shareFile({ uri, mimeType: 'text/csv' });
    if (!wasShared) return;
    analytics.track('csv_exported', { shifts: shifts.length });
    await changeSettings({ lastBackupDate: today });
  }, t('failures.export'));
}
