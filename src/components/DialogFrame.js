import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Text } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useLocale } from '../contexts/LocaleContext';
import { ActionButton } from './ActionButton';
import { DialogPortal } from './DialogHost';
import { QuietText } from './QuietText';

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

  return (
    <DialogPortal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, hasInput && styles.atTop]}>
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
      </Dialog>
    </DialogPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: RADIUS.dialog },
  atTop: { marginTop: SPACE.small, marginBottom: 'auto' },
  content: { gap: SPACE.small, paddingHorizontal: SPACE.large },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
});
