import { configureFonts } from 'react-native-paper';
import { DARK, LIGHT } from './palettes';

// Every colour that Paper reads is set here, so that none of its default purple shows.
function paperColors(palette, opposite) {
  return {
    primary: palette.blue,
    onPrimary: palette.onAccent,
    primaryContainer: palette.blueContainer,
    onPrimaryContainer: palette.onBlueContainer,
    secondary: palette.blue,
    onSecondary: palette.onAccent,
    secondaryContainer: palette.blueContainer,
    onSecondaryContainer: palette.onBlueContainer,
    tertiary: palette.orange,
    onTertiary: palette.onAccent,
    tertiaryContainer: palette.orangeContainer,
    onTertiaryContainer: palette.onOrangeContainer,
    error: palette.red,
    onError: palette.onAccent,
    errorContainer: palette.redContainer,
    onErrorContainer: palette.onRedContainer,
    background: palette.page,
    onBackground: palette.text,
    surface: palette.field,
    onSurface: palette.text,
    surfaceVariant: palette.hairline,
    onSurfaceVariant: palette.quietText,
    surfaceDisabled: palette.hairline,
    onSurfaceDisabled: palette.border,
    outline: palette.border,
    outlineVariant: palette.hairline,
    inverseSurface: opposite.card,
    inverseOnSurface: opposite.text,
    inversePrimary: opposite.blue,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: 'rgba(0, 0, 0, 0.55)',
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.sheet,
      level3: palette.sheet,
      level4: palette.sheet,
      level5: palette.sheet,
    },
  };
}

const fonts = configureFonts({
  config: {
    headlineSmall: { fontWeight: '700' },
    titleLarge: { fontSize: 20, fontWeight: '700' },
    titleMedium: { fontWeight: '700', letterSpacing: 0 },
    bodyLarge: { lineHeight: 22, letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    labelMedium: { letterSpacing: 0 },
    labelSmall: { letterSpacing: 0 },
  },
});

// PaperProvider fills in the rest. Importing its MD3 themes would bundle every Paper component.
function buildTheme(palette, opposite) {
  return {
    dark: palette === DARK,
    fonts,
    colors: {
      ...paperColors(palette, opposite),
      card: palette.card,
      sheet: palette.sheet,
      hours: palette.blue,
      pay: palette.green,
      overtime: palette.orange,
      kinds: palette.kinds,
    },
  };
}

export const THEMES = {
  light: buildTheme(LIGHT, DARK),
  dark: buildTheme(DARK, LIGHT),
};
