import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { useLocale } from '../../contexts/LocaleContext';

export function OldRatesCard({ savedPay, currentPay, onApply }) {
  const { t, format } = useLocale();

  return (
    <Card title={t('editor.oldRates')} subtitle={t('editor.oldRatesHint')}>
      <FigureRow label={t('editor.atSavedRates')} value={format.money(savedPay)} />
      <FigureRow label={t('editor.atCurrentRates')} value={format.money(currentPay)} />
      <ActionButton label={t('editor.applyCurrentRates')} onPress={onApply} />
    </Card>
  );
}
