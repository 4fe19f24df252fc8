import { useAdapters } from '../../contexts/AdaptersContext';
import { useAnalytics } from '../../contexts/AnalyticsContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useToast } from '../../contexts/ToastContext';
import { useLongTask } from '../../hooks/useLongTask';
import { buildReport } from '../../services/report/buildReport';

export function useExportPdf(range, shiftCount) {
  const { printPdf, shareFile } = useAdapters();
  const analytics = useAnalytics();
  const locale = useLocale();
  const { settings, shifts } = useSavedData();
  const toast = useToast();

  return useLongTask(async () => {
    if (shiftCount === 0) {
      toast.notice(locale.t('nothingToExport'));
      return;
    }
    const name = `clockpenny-${range.from}-to-${range.to}.pdf`;
    const uri = await printPdf(name, buildReport({ range, shifts, settings }, locale));
    const wasShared = await shareFile({ uri, mimeType: 'application/pdf' });
    if (wasShared) analytics.track('pdf_exported', { shifts: shiftCount });
  }, locale.t('failures.export'));
}
