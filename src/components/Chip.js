import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { ICON_SIZE, RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';

// Paper's chip is 32 points high and cuts a long label off; this one fits a thumb and wraps.
export function Chip({
  label,
  detail,
  icon,
  iconColor,
  isSelected,
  role = 'button',
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.onSurface;
  const look = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={detail ? `${label} ${detail}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, look, style]}
    >
      <View>
        <View style={styles.content}>
          {icon && (
            <Icon source={icon} size={ICON_SIZE.medium} color={isSelected ? color : iconColor} />
          )}
          <Text variant="labelLarge" style={[styles.label, { color }]}>
            {label}
          </Text>
        </View>
        {detail && (
          <Text variant="bodySmall" style={[styles.detail, { color }]}>
            {detail}
          </Text>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    padding: SPACE.small,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  label: { flexShrink: 1 },
  detail: { textAlign: 'center' },
});
