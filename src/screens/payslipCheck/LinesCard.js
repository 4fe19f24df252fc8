import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { FigureRow } from '../../components/FigureRow';
import { QuietText } from '../../components/QuietText';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { payslipRows } from '../../utils/payslipRows';

export function LinesCard({ payslip }) {
  const locale = useLocale();
  const subtitle = payslip.lines.length === 0 ? locale.t('payslip.noHours') : undefined;

  return (
    <Card isDense title={locale.t('payslip.lines')} subtitle={subtitle}>
      {payslipRows(payslip, locale).map(({ key, ...row }) => (
        <Row key={key} {...row} />
      ))}
    </Card>
  );
}

function Row({ label, sum, amount, isTotal }) {
  if (!sum) {
    return (
      <>
        {isTotal && <Divider />}
        <FigureRow
          label={label}
          value={amount}
          isTotal={isTotal}
          tone={isTotal ? 'pay' : undefined}
        />
      </>
    );
  }

  return (
    <View accessible aria-label={`${label}: ${sum} = ${amount}`}>
      <Text variant="bodyMedium">{label}</Text>
      <View style={styles.sum}>
        <QuietText>{sum}</QuietText>
        <Figure style={styles.amount}>{amount}</Figure>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.small },
  amount: { flexGrow: 1, textAlign: 'right' },
});
