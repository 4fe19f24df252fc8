import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';

export function ChipChoice({ label, hidesLabel, hint, options, value, onChange, inPairs }) {
  return (
    <FieldFrame label={hidesLabel ? undefined : label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({ value: optionValue, ...option }) => (
          <Chip
            key={optionValue}
            {...option}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            style={[styles.chip, inPairs && styles.half]}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  chip: { flexGrow: 1 },
  half: { minWidth: '48%' },
});
