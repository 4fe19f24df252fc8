import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Chip } from '../../components/Chip';
import { KIND_ICONS } from '../../constants/kindIcons';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { usualHabits } from '../../domain/habits';
import { Section } from './Section';

export function UsualShifts() {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const { shifts, shiftTypes } = useSavedData();
  const habits = usualHabits(shifts, shiftTypes);
  if (habits.length === 0) return null;

  return (
    <Section title={t('home.usualShifts')}>
      <View style={styles.chips}>
        {habits.map((habit) => (
          <Chip
            key={habit.shiftType.id + format.times(habit)}
            label={format.typeName(habit.shiftType.name)}
            detail={format.shortTimes(habit)}
            icon={KIND_ICONS[habit.shiftType.kind]}
            iconColor={colors.kinds[habit.shiftType.kind]}
            onPress={() => navigation.navigate('ShiftEditor', { habit })}
            style={styles.chip}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  chip: { flexGrow: 1 },
});
