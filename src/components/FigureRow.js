import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '../constants/layout';
import { Figure } from './Figure';
import { QuietText } from './QuietText';

const unbroken = (text) => text.replaceAll(' ', '\u00A0');

// A label on the left and its value on the right. A value too long to share the line gets its own.
export function FigureRow({ label, detail, value, tone, isTotal, leading }) {
  const variant = isTotal ? 'titleMedium' : 'bodyMedium';
  const spoken = [label, detail].filter(Boolean).join(', ');

  return (
    <View accessible aria-label={`${spoken}: ${value}`} style={styles.row}>
      <View style={styles.label}>
        {leading}
        <Text variant={variant} style={styles.labelText}>
          {label}
          {detail && <QuietText variant="bodyMedium"> · {unbroken(detail)}</QuietText>}
        </Text>
      </View>
      <Figure variant={variant} tone={tone} style={styles.value}>
        {value}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.small },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, maxWidth: '100%' },
  labelText: { flexShrink: 1 },
  value: { flexGrow: 1, textAlign: 'right' },
});
