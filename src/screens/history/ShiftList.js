import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { SectionList } from 'react-native';
import { Divider } from 'react-native-paper';
import { EmptyState } from '../../components/EmptyState';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { groupByPeriod } from '../../domain/periods';
import { kindOf } from '../../domain/shiftTypes';
import { useDeleteShift } from '../../hooks/useDeleteShift';
import { MonthHeader } from './MonthHeader';
import { ShiftRow } from './ShiftRow';

// Each swipeable row is costly on Android, so few screenfuls are kept mounted.
const MOUNTED_SCREENFULS = 5;

function toSections(shifts) {
  return groupByPeriod(shifts, 'monthly').map((month) => ({
    key: month.period.from,
    data: month.shifts,
  }));
}

export function ShiftList({ shifts }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { shiftTypes } = useSavedData();
  const deleteShift = useDeleteShift();
  const sections = useMemo(() => toSections(shifts), [shifts]);
  const openShift = useCallback(
    (shift) => navigation.navigate('ShiftEditor', { shiftId: shift.id }),
    [navigation],
  );

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled
      windowSize={MOUNTED_SCREENFULS}
      renderSectionHeader={({ section }) => (
        <MonthHeader month={section.key} shifts={section.data} />
      )}
      renderItem={({ item }) => (
        <ShiftRow
          shift={item}
          kind={kindOf(item, shiftTypes)}
          onOpen={openShift}
          onDelete={deleteShift}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-blank-outline"
          text={t('history.empty')}
          hint={t('history.emptyHint')}
        />
      }
    />
  );
}
