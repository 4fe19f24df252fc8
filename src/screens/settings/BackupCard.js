import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { usePickBackup } from '../../hooks/usePickBackup';
import { previewImport } from '../../services/backup/previewImport';
import { useExportCsv } from './useExportCsv';

export function BackupCard() {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const savedData = useSavedData();
  const { lastBackupDate } = savedData.settings;
  const exporting = useExportCsv();
  const picking = usePickBackup(({ fileName, csvText }) =>
    navigation.navigate('ImportPreview', { fileName, preview: previewImport(csvText, savedData) }),
  );

  return (
    <Card holdsRows title={t('backup.title')}>
      <ListRow
        icon="tray-arrow-up"
        label={t('backup.export')}
        value={
          lastBackupDate
            ? t('backup.lastExported', { date: format.date(lastBackupDate) })
            : t('backup.neverExported')
        }
        isBusy={exporting.isRunning}
        onPress={exporting.run}
      />
      <ListRow
        icon="tray-arrow-down"
        label={t('backup.import')}
        value={t('backup.importHint')}
        isBusy={picking.isRunning}
        onPress={picking.run}
      />
    </Card>
  );
}
