import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DialogFrame } from '../../components/DialogFrame';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';

// A row that shows a setting's value, and opens a list of the others.
export function ChoiceRow({ icon, label, hint, options, value, onChange }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(option) {
    setIsOpen(false);
    if (option !== chosen) onChange(option.value);
  }

  return (
    <>
      <ListRow icon={icon} label={label} value={chosen.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DialogFrame title={label} message={hint} onCancel={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} style={styles.options}>
            {options.map((option) => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option === chosen}
                icon={option === chosen ? 'radiobox-marked' : 'radiobox-blank'}
                iconColor={option === chosen ? colors.primary : undefined}
                label={option.label}
                trailing={null}
                onPress={() => choose(option)}
              />
            ))}
          </View>
        </DialogFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACE.medium },
});
