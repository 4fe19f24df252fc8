import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_TARGET } from '../constants/layout';
import { useLocale } from '../contexts/LocaleContext';
import { useTask } from '../hooks/useTask';
import { ActionButton } from './ActionButton';
import { Footer } from './Footer';
import { TypingPage } from './TypingPage';

// A form that scrolls over a fixed footer. The footer rides on the keyboard, and the focused field
// scrolls clear of both.
export function FormPage({ form, confirmSave, onSave, summary, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const saving = useTask(() => onSave(form.values), t('failures.save'));

  async function submit() {
    if (!form.check()) return;
    Keyboard.dismiss();
    if (!confirmSave || (await confirmSave())) saving.run();
  }

  return (
    <View style={styles.page}>
      <TypingPage clearance={footerHeight - insets.bottom + TOUCH_TARGET}>{children}</TypingPage>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {summary}
          <ActionButton
            mode="contained"
            label={t('actions.save')}
            isBusy={saving.isRunning}
            onPress={submit}
          />
        </Footer>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
