import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

// The whole row is the control; the switch inside only shows its state.
export function SwitchRow({ icon, label, hint, value, onChange }) {
  return (
    <ListRow
      icon={icon}
      label={label}
      value={hint}
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
