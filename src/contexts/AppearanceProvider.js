import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../constants/theme';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { useAdapters } from './AdaptersContext';
import { useSavedData } from './SavedDataContext';

export function AppearanceProvider({ children }) {
  const { applyAppearance } = useAdapters();
  const { appearance } = useSavedData().settings ?? DEFAULT_SETTINGS;
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? THEMES.dark : THEMES.light;

  useEffect(() => {
    applyAppearance(appearance, theme.colors.background);
  }, [applyAppearance, appearance, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
