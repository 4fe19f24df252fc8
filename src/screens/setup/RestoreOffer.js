import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { QuietText } from '../../components/QuietText';
import { useLocale } from '../../contexts/LocaleContext';

export function RestoreOffer({ backup, picking }) {
  const { t, format } = useLocale();
  const button = (
    <ActionButton
      icon="tray-arrow-down"
      label={backup ? t('restore.another') : t('restore.action')}
      isBusy={picking.isRunning}
      onPress={picking.run}
    />
  );
  if (!backup) return button;

  return (
    <Card
      isDense
      title={format.count('restore.found', backup.shiftCount)}
      subtitle={backup.fileName}
    >
      <Note tone="info" text={t('restore.check')} />
      <QuietText>{t('restore.notHeld')}</QuietText>
      {button}
    </Card>
  );
}
