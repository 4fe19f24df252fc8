import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { ICON_SIZE, SPACE } from '../constants/layout';
import { QuietText } from './QuietText';

export function EmptyState({ icon, text, hint }) {
  const { colors } = useTheme();

  return (
    <View style={styles.empty}>
      <Icon source={icon} size={ICON_SIZE.huge} color={colors.primary} />
      <Text variant="titleMedium" style={styles.text}>
        {text}
      </Text>
      {hint && (
        <QuietText variant="bodyMedium" style={styles.text}>
          {hint}
        </QuietText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.small, padding: SPACE.medium },
  text: { textAlign: 'center' },
});
