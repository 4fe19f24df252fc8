import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { Figure } from '../../components/Figure';
import { KindDisc } from '../../components/KindIcon';
import { QuietText } from '../../components/QuietText';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { SwipeToDelete } from './SwipeToDelete';

function describe(shift, { t, format }) {
  return t(shift.isHoliday ? 'history.holidayRowSpoken' : 'history.rowSpoken', {
    type: format.typeName(shift.shiftTypeName),
    date: format.date(shift.date, 'spoken'),
    start: format.time(shift.startTime),
    end: format.time(shift.endTime),
    hours: format.hours(shift.workedMinutes),
    overtime: format.hours(shift.overtimeMinutes),
    pay: format.money(shift.pay),
  });
}

export const ShiftRow = memo(function ShiftRow({ shift, kind, onOpen, onDelete }) {
  const locale = useLocale();

  return (
    <SwipeToDelete onDelete={() => onDelete(shift)}>
      <TouchableRipple
        role="button"
        aria-label={describe(shift, locale)}
        // A swipe is invisible to screen readers.
        accessibilityActions={[{ name: 'delete', label: locale.t('actions.delete') }]}
        onAccessibilityAction={() => onDelete(shift)}
        onPress={() => onOpen(shift)}
      >
        <View style={styles.row}>
          <KindDisc kind={kind} />
          <Lines shift={shift} />
        </View>
      </TouchableRipple>
    </SwipeToDelete>
  );
});

function Lines({ shift }) {
  const { format } = useLocale();

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <Text variant="bodyLarge" style={styles.date}>
          {format.date(shift.date, 'weekdayAndDay')}
        </Text>
        {shift.isHoliday && <HolidayBadge />}
        <Figure variant="bodyLarge" tone="pay" style={styles.right}>
          {format.money(shift.pay)}
        </Figure>
      </View>
      <View style={styles.line}>
        <View style={[styles.line, styles.left]}>
          <QuietText style={styles.type}>{format.typeName(shift.shiftTypeName)}</QuietText>
          <QuietText>{format.times(shift)}</QuietText>
        </View>
        <QuietText style={styles.hours}>{format.hours(shift.workedMinutes)}</QuietText>
      </View>
      <NoteAndOvertime shift={shift} />
    </View>
  );
}

function NoteAndOvertime({ shift }) {
  const { t, format } = useLocale();
  if (shift.notes === '' && shift.overtimeMinutes === 0) return null;

  return (
    <View style={styles.line}>
      <QuietText numberOfLines={1} style={styles.notes}>
        {shift.notes}
      </QuietText>
      {shift.overtimeMinutes > 0 && (
        <Figure variant="bodySmall" tone="overtime">
          {t('history.overtime', { hours: format.hours(shift.overtimeMinutes) })}
        </Figure>
      )}
    </View>
  );
}

function HolidayBadge() {
  const { t } = useLocale();
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.tertiaryContainer }]}>
      <Text variant="labelMedium" style={{ color: colors.onTertiaryContainer }}>
        {t('days.holiday')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  lines: { flex: 1, padding: SPACE.tiny, paddingRight: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.small },
  date: { fontWeight: '500' },
  type: { flexShrink: 1, fontWeight: '500' },
  hours: { alignSelf: 'flex-start' },
  left: { flex: 1 },
  right: { flexGrow: 1, textAlign: 'right' },
  notes: { flex: 1, fontStyle: 'italic' },
  badge: { paddingHorizontal: SPACE.small, paddingVertical: 1, borderRadius: RADIUS.round },
});
