import { Page } from '../../components/Page';
import { BackupCard } from './BackupCard';
import { PeriodsCard } from './PeriodsCard';
import { RatesCard } from './RatesCard';
import { ShiftTypesCard } from './ShiftTypesCard';
import { YourDataCard } from './YourDataCard';

export function SettingsScreen() {
  return (
    <Page>
      <ShiftTypesCard />
      <RatesCard />
      <PeriodsCard />
      <BackupCard />
      <YourDataCard />
    </Page>
  );
}
