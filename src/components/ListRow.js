import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { ICON_SIZE, SPACE, TOUCH_TARGET } from '../constants/layout';
import { QuietText } from './QuietText';

export function ListRow({
  icon,
  iconColor,
  label,
  value,
  isDestructive,
  isBusy,
  trailing = <Chevron />,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const warningColor = isDestructive ? colors.error : undefined;

  return (
    <TouchableRipple
      role="button"
      aria-label={value ? `${label}: ${value}` : label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      {...props}
    >
      <View style={styles.row}>
        <Icon
          source={icon}
          size={ICON_SIZE.large}
          color={warningColor ?? iconColor ?? colors.onSurfaceVariant}
        />
        <View style={styles.text}>
          <Text variant="bodyLarge" style={{ color: warningColor ?? colors.onSurface }}>
            {label}
          </Text>
          {value && <QuietText>{value}</QuietText>}
        </View>
        {isBusy ? <ActivityIndicator size={ICON_SIZE.large} /> : trailing}
      </View>
    </TouchableRipple>
  );
}

function Chevron() {
  const { colors } = useTheme();
  return <Icon source="chevron-right" size={ICON_SIZE.large} color={colors.outline} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  text: { flex: 1 },
});
