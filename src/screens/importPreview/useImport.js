import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useAnalytics } from '../../contexts/AnalyticsContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData, useStore } from '../../contexts/SavedDataContext';
import { useToast } from '../../contexts/ToastContext';
import { useLongTask } from '../../hooks/useLongTask';
import { prepareImport } from '../../services/backup/prepareImport';

export function useImport(preview) {
  const navigation = useNavigation();
  const { newId } = useAdapters();
  const analytics = useAnalytics();
  const { t, format } = useLocale();
  const { shiftTypes } = useSavedData();
  const store = useStore();
  const toast = useToast();
  const [added, setAdded] = useState(0);
  const [wasTried, setWasTried] = useState(false);
  const total = preview.newRows.length;

  const task = useLongTask(async () => {
    setWasTried(true);
    const now = new Date().toISOString();
    await store.importShifts(prepareImport(preview, { shiftTypes, newId, now }), setAdded);
    analytics.track('csv_imported', {
      added: total,
      duplicates: preview.duplicateRows.length,
      invalid: preview.invalidRows.length,
    });
    toast.success(format.count('importPreview.done', total));
    if (navigation.isFocused()) navigation.goBack();
  }, t('failures.import'));

  return { ...task, total, added, wasCutShort: wasTried && !task.isRunning && added < total };
}
