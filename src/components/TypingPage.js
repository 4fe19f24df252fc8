import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { pageStyles } from './Page';

// A page that keeps the focused field `clearance` points above the keyboard.
export function TypingPage({ clearance, style, children }) {
  return (
    <KeyboardAwareScrollView bottomOffset={clearance} keyboardShouldPersistTaps="handled">
      <View style={[pageStyles.content, style]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
