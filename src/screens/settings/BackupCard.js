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
  const { t } = useLocale();
  const savedData = useSavedData();
  const exporting = useExportCsv();
  const picking = usePickBackup(({ fileName, csvText }) =>
    navigation.navigate('ImportPreview', { fileName, preview: previewImport(csvText, savedData) }),
  );

  return (
    <Card holdsRows title={t('backup.title')}>
      <ListRow
        icon="tray-arrow-up"
        label={t('backup.export')}
        value={t('backup.exportHint')}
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
