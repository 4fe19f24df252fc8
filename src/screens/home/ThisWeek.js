import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { weekOf } from '../../domain/periods';
import { datesIn } from '../../domain/ranges';
import { shiftsInRange } from '../../domain/timeline';
import { DayCell } from './DayCell';
import { Section } from './Section';

export function ThisWeek({ today }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { settings, shifts } = useSavedData();
  const week = weekOf(today, settings);
  const inWeek = shiftsInRange(shifts, week);
  const shiftsOn = (date) => inWeek.filter((shift) => shift.date === date);

  function openDay(date) {
    const [first, second] = shiftsOn(date);
    if (second) navigation.navigate('History', { filter: { from: date, to: date } });
    else navigation.navigate('ShiftEditor', first ? { shiftId: first.id } : { date });
  }

  return (
    <Section title={t('home.days')}>
      <View style={styles.days}>
        {datesIn(week).map((date) => (
          <DayCell
            key={date}
            date={date}
            shifts={shiftsOn(date)}
            isToday={date === today}
            onPress={() => openDay(date)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The days reach into the page's margins, to be wide enough for a thumb.
  days: { flexDirection: 'row', marginHorizontal: -SPACE.tiny },
});
