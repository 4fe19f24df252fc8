import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { ICON_SIZE, RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { FieldFrame } from '../FieldFrame';
import { usePicker } from './usePicker';

// While `value` is null the field reads "Any date", and its picker opens on `suggestion`.
export function DateField({ value, suggestion, pattern, ...props }) {
  const { t, format } = useLocale();
  const text = value ? format.date(value, pattern) : t('fields.anyDate');
  return (
    <PickerField
      mode="date"
      icon="calendar-outline"
      value={value ?? suggestion}
      text={text}
      {...props}
    />
  );
}

export function TimeField({ value, ...props }) {
  const { format } = useLocale();
  return (
    <PickerField
      mode="time"
      icon="clock-outline"
      value={value}
      text={format.time(value)}
      {...props}
    />
  );
}

function PickerField({ mode, icon, label, value, text, problem, onChange }) {
  const { colors } = useTheme();
  const picker = usePicker({ mode, label, value, onChange });

  return (
    <FieldFrame label={label} problem={problem}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={picker.open}
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <View style={styles.content}>
          <Icon source={icon} size={ICON_SIZE.medium} color={colors.onSurfaceVariant} />
          <Text variant="bodyLarge" style={styles.text}>
            {text}
          </Text>
        </View>
      </TouchableRipple>
      {picker.sheet}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    padding: SPACE.small,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  text: { flexShrink: 1 },
});
