import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { DeleteAllDialog } from '../../components/DeleteAllDialog';
import { TroublePage } from '../../components/TroublePage';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useTask } from '../../hooks/useTask';

// There is no "Try again": on iOS a value that failed to read then reads as missing until the app
// restarts, and would be written over.
export function UnreadableDataScreen() {
  const { cacheFiles, shareFile } = useAdapters();
  const { t } = useLocale();
  const { readableText } = useSavedData();
  const [isDeleting, setIsDeleting] = useState(false);

  const sharing = useTask(async () => {
    const uri = await cacheFiles.writeText('clockpenny-recovered.txt', readableText);
    await shareFile({ uri, mimeType: 'text/plain' });
  }, t('failures.export'));

  return (
    <TroublePage
      icon="database-alert-outline"
      title={t('unreadable.title')}
      message={t('unreadable.message')}
    >
      {readableText !== '' && (
        <ActionButton
          icon="share-variant-outline"
          label={t('unreadable.share')}
          isBusy={sharing.isRunning}
          onPress={sharing.run}
        />
      )}
      <ActionButton
        mode="text"
        isDestructive
        label={t('deleteAll.action')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteAllDialog onClose={() => setIsDeleting(false)} />}
    </TroublePage>
  );
}
