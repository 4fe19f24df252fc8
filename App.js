import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from './src/components/ConfirmDialog';
import { DialogHost } from './src/components/DialogHost';
import { Toast } from './src/components/Toast';
import { AdaptersProvider } from './src/contexts/AdaptersContext';
import { AnalyticsProvider } from './src/contexts/AnalyticsContext';
import { AppearanceProvider } from './src/contexts/AppearanceProvider';
import { ConfirmProvider } from './src/contexts/ConfirmContext';
import { LocaleProvider } from './src/contexts/LocaleContext';
import { SavedDataProvider } from './src/contexts/SavedDataContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { AfterSplash } from './src/navigation/AfterSplash';
import { Root } from './src/navigation/Root';
import { CrashBoundary } from './src/screens/crash/CrashBoundary';

export function App({ adapters }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersProvider value={adapters}>
            <SavedDataProvider>
              <AnalyticsProvider>
                <LocaleProvider>
                  <AppearanceProvider>
                    <AfterSplash>
                      <ScreensAndOverlays />
                    </AfterSplash>
                  </AppearanceProvider>
                </LocaleProvider>
              </AnalyticsProvider>
            </SavedDataProvider>
          </AdaptersProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

// Dialogs get their own host here, so that they see every context and the toast shows over them.
function ScreensAndOverlays() {
  return (
    <CrashBoundary>
      <ToastProvider>
        <ConfirmProvider>
          <DialogHost>
            <Root />
            <ConfirmDialog />
          </DialogHost>
          <Toast />
        </ConfirmProvider>
      </ToastProvider>
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
