import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/layout';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../contexts/LocaleContext';
import { ActionButton } from '../ActionButton';
import { DialogPortal } from '../DialogHost';

// The wheel reports every value that it spins past, so only Done picks one.
export function WheelSheet({ mode, title, initialValue, onPick, onClose }) {
  const { Wheel } = useAdapters().dateTimePicker;
  const { t, language } = useLocale();
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(initialValue);

  function finish() {
    onClose();
    onPick(value);
  }

  return (
    <DialogPortal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('actions.close')}
        style={styles.position}
        contentContainerStyle={[
          styles.sheet,
          { backgroundColor: colors.sheet, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.bar}>
          <ActionButton mode="text" label={t('actions.cancel')} onPress={onClose} />
          <Text variant="titleMedium" role="heading" style={styles.title}>
            {title}
          </Text>
          <ActionButton mode="text" label={t('actions.done')} onPress={finish} />
        </View>
        <View style={styles.wheel}>
          <Wheel mode={mode} value={value} onChange={setValue} isDark={dark} language={language} />
        </View>
      </Modal>
    </DialogPortal>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { borderTopLeftRadius: RADIUS.dialog, borderTopRightRadius: RADIUS.dialog },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.small },
  title: { flex: 1, textAlign: 'center' },
  wheel: { alignItems: 'center' },
});
