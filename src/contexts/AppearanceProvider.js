import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../constants/theme';

export function AppearanceProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
