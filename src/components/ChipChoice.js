import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';

// The least width of a chip, by how many share a row. Each leaves room for the gaps.
const LEAST_WIDTHS = { 2: '48%', 3: '30%' };

export function ChipChoice({ label, hidesLabel, hint, options, value, onChange, perRow }) {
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
            style={[styles.chip, perRow && { minWidth: LEAST_WIDTHS[perRow] }]}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  chip: { flexGrow: 1, paddingHorizontal: SPACE.tiny },
});
