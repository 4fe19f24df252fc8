import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

// Themes what the phone draws for the app: its pickers, its share sheet and the window behind it.
export function applyAppearance(appearance, backgroundColor) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  setBackgroundColorAsync(backgroundColor);
}
