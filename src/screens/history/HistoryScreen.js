import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { QuietText } from '../../components/QuietText';
import { RangeFields } from '../../components/RangeFields';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { filterShifts, findRangeProblem } from '../../domain/ranges';
import { ShiftList } from './ShiftList';

const NO_FILTER = { from: null, to: null };

export function HistoryScreen({ navigation, route }) {
  const { t, format } = useLocale();
  const { shifts } = useSavedData();
  const filter = route.params?.filter ?? NO_FILTER;
  const setFilter = (range) => navigation.setParams({ filter: range });
  const problem = findRangeProblem(filter);
  const shown = useMemo(() => filterShifts(shifts, filter), [shifts, filter]);

  return (
    <View style={styles.screen}>
      <View style={styles.filter}>
        <RangeFields range={filter} problem={problem} onChange={setFilter} />
        {(filter.from || filter.to) && (
          <View style={styles.result}>
            <QuietText variant="bodyMedium">
              {!problem && format.count('figures.shiftCount', shown.length)}
            </QuietText>
            <ActionButton
              mode="text"
              icon="close"
              label={t('history.clear')}
              onPress={() => setFilter(NO_FILTER)}
            />
          </View>
        )}
      </View>
      {/* The key starts each new range from the top of its list. */}
      {!problem && <ShiftList key={`${filter.from} ${filter.to}`} shifts={shown} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  filter: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.small },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACE.small,
  },
});
