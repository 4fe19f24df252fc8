import { useTheme } from 'react-native-paper';
import { ChipChoice } from '../../components/ChipChoice';
import { KIND_ICONS } from '../../constants/kindIcons';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { typesOfferedFor } from '../../domain/shiftTypes';

export function TypeChoice({ savedShift, value, onChange }) {
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const { shiftTypes } = useSavedData();
  const options = typesOfferedFor(savedShift, shiftTypes).map(({ id, name, kind }) => ({
    value: id,
    label: format.typeName(name),
    icon: KIND_ICONS[kind],
    iconColor: colors.kinds[kind],
  }));

  return (
    <ChipChoice
      perRow={2}
      hidesLabel
      label={t('editor.type')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
