import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card';
import { QuietText } from '../../components/QuietText';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { plusDays } from '../../domain/dates';
import { periodsUpTo } from '../../domain/periods';
import { shiftsInRange } from '../../domain/timeline';
import { totalsOf } from '../../domain/totals';
import { HoursBar } from './HoursBar';

const BAR_COUNT = 12;
const DAYS_TO_MID_MONTH = 13;

// A pay month goes by the calendar month that holds most of it.
const middleOf = (month) => plusDays(month.to, -DAYS_TO_MID_MONTH);

// Each bar has a short tick, and a caption under it wherever the month or the year changes.
const MONTH_AXIS = { dateOf: middleOf, tick: 'monthInitial', caption: 'year' };
const DAY_AXIS = { dateOf: (period) => period.from, tick: 'day', caption: 'shortMonth' };

export function HoursChart({ mode, today }) {
  const { t, format } = useLocale();
  const { settings, shifts } = useSavedData();
  const axis = mode === 'monthly' || mode === 'payMonth' ? MONTH_AXIS : DAY_AXIS;
  const periods = periodsUpTo(today, BAR_COUNT, mode, settings);
  const charted = shiftsInRange(shifts, { from: periods[0].from, to: periods.at(-1).to });
  const bars = periods.map((period) => ({
    period,
    totals: totalsOf(shiftsInRange(charted, period)),
    tick: format.date(axis.dateOf(period), axis.tick),
    caption: format.date(axis.dateOf(period), axis.caption),
  }));
  const tallestMinutes = Math.max(...bars.map((bar) => bar.totals.workedMinutes));

  return (
    <Card isDense title={t('summaries.chart', { periods: BAR_COUNT })}>
      <View style={styles.row}>
        {bars.map((bar, index) => (
          <HoursBar
            key={bar.period.from}
            {...bar}
            showsCaption={bar.caption !== bars[index - 1]?.caption}
            tallestMinutes={tallestMinutes}
          />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <LegendEntry tone="hours" label={t('summaries.regularKey')} />
        <LegendEntry tone="overtime" label={t('summaries.overtimeKey')} />
      </View>
    </Card>
  );
}

function LegendEntry({ tone, label }) {
  const { colors } = useTheme();

  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
      <QuietText>{label}</QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.medium },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tiny },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
