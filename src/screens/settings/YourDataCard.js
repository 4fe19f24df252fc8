import { useState } from 'react';
import { Card } from '../../components/Card';
import { DeleteAllDialog } from '../../components/DeleteAllDialog';
import { ListRow } from '../../components/ListRow';
import { UsageStatisticsRow } from '../../components/UsageStatisticsRow';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useChangeSettings } from './useChangeSettings';

export function YourDataCard() {
  const { t } = useLocale();
  const { settings } = useSavedData();
  const changeSettings = useChangeSettings();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Card holdsRows title={t('settings.yourData')} subtitle={t('settings.storageText')}>
      <UsageStatisticsRow
        value={settings.analyticsEnabled}
        onChange={(analyticsEnabled) => changeSettings({ analyticsEnabled })}
      />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        label={t('deleteAll.action')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteAllDialog onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}
