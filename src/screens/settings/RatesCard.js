import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';

export function RatesCard() {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { settings } = useSavedData();
  const openRates = () => navigation.navigate('Rates');

  return (
    <Card holdsRows title={t('rates.title')}>
      <ListRow
        icon="clock-plus-outline"
        label={t('fields.overtimeRate')}
        value={t('units.perHour', { rate: format.rate(settings.overtimeRate) })}
        onPress={openRates}
      />
      <ListRow
        icon="calendar-star"
        label={t('rates.multipliers')}
        value={t('rates.multipliersSummary', {
          sunday: format.number(settings.sundayMultiplier),
          holiday: format.number(settings.holidayMultiplier),
        })}
        onPress={openRates}
      />
      <ListRow
        icon="cash"
        label={t('fields.currencySymbol')}
        value={settings.currencySymbol}
        onPress={openRates}
      />
    </Card>
  );
}
