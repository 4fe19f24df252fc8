import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { ICON_SIZE, SPACE } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';

const TONES = {
  error: { icon: 'alert-circle', color: 'error' },
  warning: { icon: 'alert', color: 'overtime' },
  info: { icon: 'information', color: 'primary' },
  success: { icon: 'check-circle', color: 'pay' },
};

// A line that answers something the user just did.
export function Note({ tone, text, icon = TONES[tone].icon, isLarge }) {
  const color = useTheme().colors[TONES[tone].color];
  useAnnouncement(text);

  return (
    <View accessible role="alert" style={styles.note}>
      <View style={styles.icon}>
        <Icon source={icon} size={isLarge ? ICON_SIZE.medium : ICON_SIZE.small} color={color} />
      </View>
      <Text variant={isLarge ? 'bodyLarge' : 'bodySmall'} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACE.tiny },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1, fontWeight: '500' },
});
