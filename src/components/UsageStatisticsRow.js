import { useLocale } from '../contexts/LocaleContext';
import { SwitchRow } from './SwitchRow';

export function UsageStatisticsRow({ value, onChange }) {
  const { t } = useLocale();

  return (
    <SwitchRow
      icon="chart-line"
      label={t('fields.usageStatistics')}
      hint={t('fields.usageStatisticsHint')}
      value={value}
      onChange={onChange}
    />
  );
}
