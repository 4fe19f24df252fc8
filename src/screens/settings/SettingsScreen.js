import { StyleSheet } from 'react-native';
import { Page } from '../../components/Page';
import { QuietText } from '../../components/QuietText';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../contexts/LocaleContext';
import { BackupCard } from './BackupCard';
import { DisplayCard } from './DisplayCard';
import { PeriodsCard } from './PeriodsCard';
import { RatesCard } from './RatesCard';
import { ShiftTypesCard } from './ShiftTypesCard';
import { YourDataCard } from './YourDataCard';

export function SettingsScreen() {
  const { appVersion } = useAdapters();
  const { t } = useLocale();

  return (
    <Page>
      <ShiftTypesCard />
      <RatesCard />
      <PeriodsCard />
      <BackupCard />
      <DisplayCard />
      <YourDataCard />
      <QuietText style={styles.version}>{t('settings.version', { version: appVersion })}</QuietText>
    </Page>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
