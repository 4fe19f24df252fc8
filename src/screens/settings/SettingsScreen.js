import { Page } from '../../components/Page';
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
      <YourDataCard />
    </Page>
  );
}
