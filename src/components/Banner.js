import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { FittedFigure } from './FittedFigure';

const AMOUNT_SIZE = 44;

export function Banner({ title, subtitle, amount }) {
  const { banner } = useTheme().colors;

  return (
    <LinearGradient
      accessible
      aria-label={`${title}, ${subtitle}: ${amount}`}
      colors={[banner.from, banner.to]}
      style={styles.banner}
    >
      <Text variant="titleMedium" style={[styles.line, { color: banner.text }]}>
        {title}
      </Text>
      <Text variant="bodyMedium" style={[styles.line, { color: banner.quietText }]}>
        {subtitle}
      </Text>
      <FittedFigure text={amount} size={AMOUNT_SIZE} style={{ color: banner.text }} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.medium, borderRadius: RADIUS.card },
  line: { textAlign: 'center' },
});
