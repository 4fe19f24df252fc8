import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChipChoice } from '../../components/ChipChoice';
import { EmptyState } from '../../components/EmptyState';
import { pageStyles } from '../../components/Page';
import { RangeFields } from '../../components/RangeFields';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { groupByPeriod, monthOf } from '../../domain/periods';
import { findRangeProblem } from '../../domain/ranges';
import { useToday } from '../../hooks/useToday';
import { HoursChart } from './HoursChart';
import { PeriodCard } from './PeriodCard';
import { useModes } from './useModes';

const MODES_IN_ONE_ROW = 4;
const CARDS_ON_FIRST_SCREEN = 2;
const MOUNTED_SCREENFULS = 5;

// Older periods are worked out as the user scrolls to them.
const PERIODS_AT_A_TIME = 25;

export function SummariesScreen() {
  const { t } = useLocale();
  const { settings, shifts } = useSavedData();
  const today = useToday();
  const { modes, mode, setMode } = useModes(settings.homePeriod);
  const [range, setRange] = useState(() => monthOf(today));
  const [maxPeriods, setMaxPeriods] = useState(PERIODS_AT_A_TIME);

  const periods = useMemo(() => {
    if (mode === 'range') return findRangeProblem(range) ? [] : [range];
    return groupByPeriod(shifts, mode, settings, maxPeriods).map((group) => group.period);
  }, [mode, range, shifts, settings, maxPeriods]);

  const header = (
    <View style={pageStyles.content}>
      <ChipChoice
        hidesLabel
        label={t('summaries.mode')}
        options={modes}
        perRow={modes.length > MODES_IN_ONE_ROW ? 3 : undefined}
        value={mode}
        onChange={setMode}
      />
      {mode === 'range' && (
        <RangeFields range={range} problem={findRangeProblem(range)} onChange={setRange} />
      )}
      {mode !== 'range' && shifts.length > 0 && <HoursChart mode={mode} today={today} />}
      {mode !== 'range' && shifts.length === 0 && (
        <EmptyState
          icon="chart-box-outline"
          text={t('summaries.empty')}
          hint={t('summaries.emptyHint')}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={periods}
      keyExtractor={(period) => period.from}
      initialNumToRender={CARDS_ON_FIRST_SCREEN}
      windowSize={MOUNTED_SCREENFULS}
      onEndReached={() => setMaxPeriods(periods.length + PERIODS_AT_A_TIME)}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PeriodCard period={item} mode={mode} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.medium },
});
