import { Card } from '../../components/Card';
import { useLocale } from '../../contexts/LocaleContext';

export function YourDataCard() {
  const { t } = useLocale();
  return <Card title={t('settings.yourData')} subtitle={t('settings.storageText')} />;
}
