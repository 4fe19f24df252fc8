import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useLocale } from '../contexts/LocaleContext';
import { ActionButton } from './ActionButton';
import { DialogPortal } from './DialogHost';
import { QuietText } from './QuietText';

// Built on Paper's Modal, because its Dialog labels the backdrop in English only.
// Dialogs ignore the keyboard, so one that `hasInput` sits at the top of the screen.
export function DialogFrame({
  title,
  message,
  cancelLabel,
  onCancel,
  onDismiss = onCancel,
  action,
  hasInput,
  children,
}) {
  const { t } = useLocale();
  const { colors } = useTheme();

  return (
    <DialogPortal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('actions.close')}
        style={hasInput && styles.atTop}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.sheet }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="titleLarge" role="heading">
            {title}
          </Text>
          {message && <QuietText variant="bodyMedium">{message}</QuietText>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ActionButton mode="text" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
          {action && <ActionButton mode="text" {...action} />}
        </View>
      </Modal>
    </DialogPortal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: SPACE.large,
    paddingTop: SPACE.large,
    borderRadius: RADIUS.dialog,
  },
  atTop: { justifyContent: 'flex-start', paddingTop: SPACE.small },
  content: { gap: SPACE.small, paddingHorizontal: SPACE.large },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
});
