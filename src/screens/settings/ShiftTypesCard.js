import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { KIND_ICONS } from '../../constants/kindIcons';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { overtimeRateOf } from '../../domain/shiftTypes';

export function ShiftTypesCard() {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const { settings, shiftTypes } = useSavedData();

  function describe(shiftType) {
    if (shiftType.archived) return t('shiftType.archived');
    return t('shiftType.summary', {
      rate: format.rate(shiftType.baseRate),
      overtimeRate: format.rate(overtimeRateOf(shiftType, settings)),
      hours: format.hours(shiftType.standardMinutes),
    });
  }

  return (
    <Card holdsRows title={t('settings.shiftTypes')}>
      {shiftTypes.map((shiftType) => (
        <ListRow
          key={shiftType.id}
          icon={KIND_ICONS[shiftType.kind]}
          iconColor={shiftType.archived ? colors.outline : colors.kinds[shiftType.kind]}
          label={format.typeName(shiftType.name)}
          value={describe(shiftType)}
          onPress={() => navigation.navigate('ShiftType', { shiftTypeId: shiftType.id })}
        />
      ))}
      <ListRow
        icon="plus"
        iconColor={colors.primary}
        label={t('actions.addShiftType')}
        onPress={() => navigation.navigate('ShiftType')}
      />
    </Card>
  );
}
