import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

const LIGHT = {
  page: '#FEFEFE',
  card: '#F8F9FA',
  sheet: '#FFFFFF',
  field: '#FFFFFF',
  text: '#1A1C1E',
  quietText: '#565C63',
  border: '#868D95',
  hairline: '#E1E4E8',
  onAccent: '#FFFFFF',
  blue: '#1565C0',
  blueContainer: '#E3F2FD',
  onBlueContainer: '#0D47A1',
  green: '#2E7D32',
  orange: '#B45309',
  orangeContainer: '#FFF1DE',
  onOrangeContainer: '#7C3A06',
  red: '#C62828',
  redContainer: '#FDECEC',
  onRedContainer: '#8E1B1B',
  kinds: {
    day: '#0277BD',
    night: '#3949AB',
    mixed: '#00796B',
    special: '#AD1457',
    custom: '#546E7A',
  },
};

const DARK = {
  page: '#121212',
  card: '#2D2D2D',
  sheet: '#2D2D2D',
  field: '#1E1E1E',
  text: '#ECEDEE',
  quietText: '#B8BCC1',
  border: '#85898E',
  hairline: '#434548',
  onAccent: '#0B1B2E',
  blue: '#90CAF9',
  blueContainer: '#1565C0',
  onBlueContainer: '#FFFFFF',
  green: '#81C784',
  orange: '#FFB74D',
  orangeContainer: '#4A3310',
  onOrangeContainer: '#FFDDB0',
  red: '#FF8A80',
  redContainer: '#5C1A1A',
  onRedContainer: '#FFDAD6',
  kinds: {
    day: '#81D4FA',
    night: '#AAB4F2',
    mixed: '#80CBC4',
    special: '#F48FB1',
    custom: '#B0BEC5',
  },
};

const BANNER = { from: '#1565C0', to: '#0D47A1', text: '#FFFFFF', quietText: '#E3F2FD' };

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

function buildTheme(base, palette, opposite) {
  return {
    ...base,
    fonts,
    colors: {
      ...paperColors(palette, opposite),
      card: palette.card,
      sheet: palette.sheet,
      hours: palette.blue,
      pay: palette.green,
      overtime: palette.orange,
      kinds: palette.kinds,
      banner: BANNER,
    },
  };
}

export const THEMES = {
  light: buildTheme(MD3LightTheme, LIGHT, DARK),
  dark: buildTheme(MD3DarkTheme, DARK, LIGHT),
};
