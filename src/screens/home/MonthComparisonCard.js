import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { QuietText } from '../../components/QuietText';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { compareMonths } from '../../domain/monthComparison';
import { withSign } from '../../utils/numberFormats';

export function MonthComparisonCard({ today }) {
  const { t, format } = useLocale();
  const { shifts } = useSavedData();
  const { months, workedMinutes, overtimeMinutes, pay } = compareMonths(shifts, today);
  const monthNames = {
    currentMonth: format.date(months.current.from, 'month'),
    previousMonth: format.date(months.previous.from, 'month'),
  };

  return (
    <Card isDense title={t('home.comparison', monthNames)}>
      <Comparison
        name="hours"
        figure={workedMinutes}
        write={format.hours}
        monthNames={monthNames}
      />
      <Divider />
      <Comparison
        name="overtime"
        figure={overtimeMinutes}
        write={format.hours}
        monthNames={monthNames}
      />
      <Divider />
      <Comparison name="pay" figure={pay} write={format.money} monthNames={monthNames} />
    </Card>
  );
}

function Comparison({ name, figure, write, monthNames }) {
  const { t, format } = useLocale();
  const texts = {
    ...monthNames,
    label: t(`figures.${name}`),
    current: write(figure.current),
    previous: write(figure.previous),
    change: withSign(figure.change, write),
    percent: figure.percent === null ? t('figures.none') : withSign(figure.percent, format.percent),
  };

  return (
    <View accessible aria-label={t('home.comparisonSpoken', texts)}>
      <View style={styles.line}>
        <Text variant="bodyLarge">{texts.label}</Text>
        <Figure variant="bodyLarge" tone={name} style={styles.right}>
          {texts.current}
        </Figure>
      </View>
      <View style={styles.line}>
        <QuietText>{t('home.previousMonth', texts)}</QuietText>
        <Figure
          variant="bodySmall"
          tone={figure.change > 0 ? 'pay' : 'onSurfaceVariant'}
          style={styles.right}
        >
          {texts.change} ({texts.percent})
        </Figure>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.small },
  right: { flexGrow: 1, textAlign: 'right' },
});
