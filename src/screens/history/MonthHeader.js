import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Figure } from '../../components/Figure';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { totalsOf } from '../../domain/totals';

export function MonthHeader({ month, shifts }) {
  const { format } = useLocale();
  const { colors } = useTheme();
  const totals = totalsOf(shifts);
  const name = format.date(month, 'monthAndYear');
  const hours = format.hours(totals.workedMinutes);
  const pay = format.money(totals.pay);

  return (
    <View
      accessible
      role="heading"
      aria-label={`${name}: ${hours}, ${pay}`}
      style={[styles.header, { backgroundColor: colors.primaryContainer }]}
    >
      <Figure tone="onPrimaryContainer">{name}</Figure>
      <Figure tone="onPrimaryContainer" style={styles.totals}>
        {hours} · {pay}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  totals: { flexGrow: 1, textAlign: 'right' },
});
