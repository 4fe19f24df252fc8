import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { QuietText } from '../../components/QuietText';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';

const TALLEST_BAR = 88;

export function HoursBar({ period, totals, tick, caption, showsCaption, tallestMinutes }) {
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const { workedMinutes, regularMinutes, overtimeMinutes } = totals;
  const spoken = t('summaries.barSpoken', {
    period: format.range(period),
    regular: format.hours(regularMinutes),
    overtime: format.hours(overtimeMinutes),
  });
  const partStyle = (minutes, backgroundColor) => [
    styles.part,
    { height: (minutes / tallestMinutes) * TALLEST_BAR, backgroundColor },
  ];

  return (
    <View accessible role="img" aria-label={spoken} style={styles.column}>
      <View style={[styles.plot, { borderColor: colors.outline }]}>
        {workedMinutes > 0 && <Label text={format.wholeHours(workedMinutes)} />}
        {overtimeMinutes > 0 && <View style={partStyle(overtimeMinutes, colors.overtime)} />}
        {regularMinutes > 0 && <View style={partStyle(regularMinutes, colors.hours)} />}
      </View>
      <Label text={tick} />
      {showsCaption && <Label text={caption} />}
    </View>
  );
}

// Twelve labels share the width, so they cannot grow. The cards below hold the same figures.
function Label({ text }) {
  return (
    <QuietText variant="labelSmall" allowFontScaling={false} style={styles.label}>
      {text}
    </QuietText>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  plot: {
    justifyContent: 'flex-end',
    gap: 1,
    height: TALLEST_BAR + SPACE.large,
    borderBottomWidth: 1,
  },
  part: { minHeight: 2, marginHorizontal: 3, borderRadius: 2 },
  label: { marginHorizontal: -SPACE.small, textAlign: 'center' },
});
