import { useEffect, useState } from 'react';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { DecimalField } from '../../components/NumberFields';
import { useLocale } from '../../contexts/LocaleContext';
import { compareWithGross } from '../../domain/payslip';
import { GROSS_PAY } from '../../domain/validation/limits';
import { readNumberOr } from '../../domain/validation/typedNumbers';

const TONES = { matches: 'success', short: 'error', over: 'warning' };

// A figure is not judged while it is half typed.
const TYPING_PAUSE_MS = 600;

function useAfterPause(text) {
  const [settled, setSettled] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return settled;
}

export function GrossPayCard({ payslip }) {
  const { t, decimalMark } = useLocale();
  const [typed, setTyped] = useState('');
  const finished = useAfterPause(typed);
  const { value: grossPay = null, problem } = readNumberOr(null, finished, GROSS_PAY, decimalMark);

  return (
    <Card isDense title={t('payslip.yours')}>
      <DecimalField
        label={t('fields.grossPay')}
        placeholder={t('fields.grossPayExample', { decimalMark })}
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
