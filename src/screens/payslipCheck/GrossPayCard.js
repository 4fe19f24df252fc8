import { useState } from 'react';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { DecimalField } from '../../components/NumberFields';
import { useLocale } from '../../contexts/LocaleContext';
import { compareWithGross } from '../../domain/payslip';
import { GROSS_PAY } from '../../domain/validation/limits';
import { readNumberOr } from '../../domain/validation/typedNumbers';

const TONES = { matches: 'success', short: 'error', over: 'warning' };

export function GrossPayCard({ payslip }) {
  const { t, decimalMark } = useLocale();
  const [typed, setTyped] = useState('');
  const { value: grossPay = null, problem } = readNumberOr(null, typed, GROSS_PAY, decimalMark);

  return (
    <Card isDense title={t('payslip.yours')}>
      <DecimalField
        label={t('fields.grossPay')}
        value={typed}
        onChange={setTyped}
        problem={problem}
      />
      {grossPay !== null && <Verdict {...compareWithGross(payslip, grossPay)} />}
    </Card>
  );
}

function Verdict({ verdict, amount }) {
  const { t, format } = useLocale();
  const text = t(`payslip.verdicts.${verdict}`, { amount: format.money(amount) });
  return <Note isLarge tone={TONES[verdict]} text={text} />;
}
