import { StyleSheet } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { ONE_LINE_FONT_SCALE, RADIUS, TOUCH_TARGET } from '../constants/layout';

export function ActionButton({
  label,
  mode = 'outlined',
  icon,
  isDestructive,
  isBusy,
  disabled,
  onPress,
  accessibilityLabel = label,
  style,
}) {
  const { colors } = useTheme();

  return (
    <Button
      mode={mode}
      icon={icon}
      loading={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel}
      textColor={isDestructive ? colors.error : undefined}
      maxFontSizeMultiplier={ONE_LINE_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.round },
  content: { minHeight: TOUCH_TARGET },
});
