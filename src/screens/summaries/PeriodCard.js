import { Divider } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { KindIcon } from '../../components/KindIcon';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { kindOf } from '../../domain/shiftTypes';
import { shiftsInRange } from '../../domain/timeline';
import { totalsByType, totalsOf } from '../../domain/totals';
import { useExportPdf } from './useExportPdf';

export function PeriodCard({ period, mode }) {
  const { t, format } = useLocale();
  const { shifts, shiftTypes } = useSavedData();
  const inPeriod = shiftsInRange(shifts, period);
  const totals = totalsOf(inPeriod);
  const byType = totalsByType(inPeriod);
  const exporting = useExportPdf(period, inPeriod);
  const title =
    mode === 'monthly' ? format.date(period.from, 'monthAndYear') : format.range(period);

  return (
    <Card title={title} subtitle={format.count('figures.shiftCount', totals.shiftCount)} isDense>
      <FigureRow
        label={t('figures.regularHours')}
        value={format.hours(totals.regularMinutes)}
        tone="hours"
      />
      <FigureRow
        label={t('figures.overtimeHours')}
        value={format.hours(totals.overtimeMinutes)}
        tone="overtime"
      />
      <FigureRow label={t('figures.totalHours')} value={format.hours(totals.workedMinutes)} />
      <FigureRow
        label={t('figures.sundayOrHolidayHours')}
        value={format.hours(totals.sundayOrHolidayMinutes)}
      />
      <Divider />
      {byType.map((type) => (
        <FigureRow
          key={type.shiftTypeId}
          leading={<KindIcon kind={kindOf(type, shiftTypes)} />}
          label={type.shiftTypeName}
          detail={format.hours(type.workedMinutes)}
          value={format.money(type.pay)}
        />
      ))}
      <FigureRow isTotal label={t('figures.pay')} value={format.money(totals.pay)} tone="pay" />
      <ActionButton
        icon="file-export-outline"
        label={t('summaries.exportPdf')}
        accessibilityLabel={`${t('summaries.exportPdf')}: ${title}`}
        isBusy={exporting.isRunning}
        onPress={exporting.run}
      />
    </Card>
  );
}
