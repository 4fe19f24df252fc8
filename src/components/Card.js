import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SHADOW, SPACE } from '../constants/layout';
import { QuietText } from './QuietText';

// With `holdsRows`, the content runs from edge to edge, so that a pressed row lights up whole.
export function Card({ title, subtitle, holdsRows, isDense, style, children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, isDense && styles.dense, { backgroundColor: colors.card }, style]}>
      {title && (
        <View>
          <Text variant="titleMedium" role="heading">
            {title}
          </Text>
          {subtitle && <QuietText>{subtitle}</QuietText>}
        </View>
      )}
      {holdsRows ? <View style={styles.rows}>{children}</View> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.medium,
    padding: SPACE.medium,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.card,
  },
  dense: { gap: SPACE.small },
  rows: { marginHorizontal: -SPACE.medium, marginVertical: -SPACE.small },
});
