import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

// `tone` names a theme colour: hours, overtime or pay.
export function Figure({ tone = 'onSurface', variant = 'bodyMedium', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text variant={variant} style={[styles.figure, { color: colors[tone] }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  figure: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
