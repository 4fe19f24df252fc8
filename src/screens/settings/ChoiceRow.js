import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DialogFrame } from '../../components/DialogFrame';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useChangeSettings } from './useChangeSettings';

// A row that shows the value of the setting called `name`, and opens a list of the others.
export function ChoiceRow({ icon, name, label, hint, options }) {
  const { colors } = useTheme();
  const { settings } = useSavedData();
  const changeSettings = useChangeSettings();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === settings[name]);

  function choose(option) {
    setIsOpen(false);
    if (option !== chosen) changeSettings({ [name]: option.value });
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
