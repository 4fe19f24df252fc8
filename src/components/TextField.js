import { StyleSheet } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/layout';
import { FieldFrame } from './FieldFrame';

export function TextField({
  label,
  accessibilityLabel = label,
  hint,
  problem,
  onChange,
  ...input
}) {
  const { colors, dark } = useTheme();

  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <TextInput
        mode="outlined"
        dense
        accessibilityLabel={accessibilityLabel}
        error={Boolean(problem)}
        onChangeText={onChange}
        // iOS number pads have no return key until one is named.
        returnKeyType={input.multiline ? 'default' : 'done'}
        keyboardAppearance={dark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.field },
});
