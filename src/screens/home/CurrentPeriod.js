import { Banner } from '../../components/Banner';
import { Tile, Tiles } from '../../components/Tiles';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { periodOf } from '../../domain/periods';
import { shiftsInRange } from '../../domain/timeline';
import { totalsOf } from '../../domain/totals';

export function CurrentPeriod({ today }) {
  const { t, format } = useLocale();
  const { settings, shifts } = useSavedData();
  const period = periodOf(today, settings.homePeriod, settings);
  const totals = totalsOf(shiftsInRange(shifts, period));

  return (
    <>
      <Banner
        title={t(`home.current.${settings.homePeriod}`)}
        subtitle={format.range(period)}
        amount={format.money(totals.pay)}
      />
      <Tiles>
        <Tile label={t('figures.shifts')} value={format.number(totals.shiftCount)} />
        <Tile label={t('figures.hours')} value={format.hours(totals.workedMinutes)} tone="hours" />
        <Tile
          label={t('figures.overtime')}
          value={format.hours(totals.overtimeMinutes)}
          tone="overtime"
        />
      </Tiles>
    </>
  );
}
