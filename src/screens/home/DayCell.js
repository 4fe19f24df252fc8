import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { FittedFigure } from '../../components/FittedFigure';
import { KindIcon } from '../../components/KindIcon';
import { ICON_SIZE, ONE_LINE_FONT_SCALE, RADIUS, SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { kindOf } from '../../domain/shiftTypes';
import { totalsOf } from '../../domain/totals';

const HOURS_SIZE = 12;

export function DayCell({ date, shifts, isToday, onPress }) {
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const { shiftTypes } = useSavedData();
  const isWorked = shifts.length > 0;
  const hours = format.hours(totalsOf(shifts).workedMinutes);

  const day = format.date(date, 'spoken');
  const work = [...shifts.map((shift) => format.typeName(shift.shiftTypeName)), hours].join(', ');
  const spoken = t(isToday ? 'home.todaySpoken' : 'home.daySpoken', {
    day,
    work: isWorked ? work : t('home.noShift'),
  });

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={spoken}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.cell, { borderColor: isToday ? colors.primary : colors.outlineVariant }]}
      >
        <DayName date={date} isToday={isToday} />
        <View style={styles.work}>
          {isWorked ? (
            <>
              <KindIcon kind={kindOf(shifts[0], shiftTypes)} size={ICON_SIZE.medium} />
              <FittedFigure text={hours} size={HOURS_SIZE} />
            </>
          ) : (
            <Icon source="plus" size={ICON_SIZE.small} color={colors.outline} />
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

function DayName({ date, isToday }) {
  const { format } = useLocale();
  const { colors } = useTheme();
  const look = isToday
    ? { backgroundColor: colors.primary, color: colors.onPrimary }
    : { backgroundColor: colors.card, color: colors.onSurfaceVariant };

  return (
    <Text
      variant="labelMedium"
      maxFontSizeMultiplier={ONE_LINE_FONT_SCALE}
      style={[styles.name, look]}
    >
      {`${format.date(date, 'weekday')}\n${format.date(date, 'day')}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingHorizontal: 2, borderRadius: RADIUS.field },
  cell: { flexGrow: 1, overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.field },
  name: { paddingVertical: 2, textAlign: 'center' },
  work: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.tiny,
  },
});
