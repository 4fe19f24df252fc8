import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useLocale } from '../contexts/LocaleContext';
import { ImportPreviewScreen } from '../screens/importPreview/ImportPreviewScreen';
import { MatchPayslipScreen } from '../screens/matchPayslip/MatchPayslipScreen';
import { PayslipCheckScreen } from '../screens/payslipCheck/PayslipCheckScreen';
import { RatesScreen } from '../screens/rates/RatesScreen';
import { ShiftEditorScreen } from '../screens/shiftEditor/ShiftEditorScreen';
import { ShiftTypeScreen } from '../screens/shiftType/ShiftTypeScreen';
import { renderHeader } from './Header';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createStackNavigator();

const SCREEN_OPTIONS = { header: renderHeader, headerMode: 'screen', cardStyle: { flex: 1 } };

function toNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

// After a restore, the app opens on the backup's import preview.
function firstScreens(pendingImport) {
  if (!pendingImport) return undefined;
  return { routes: [{ name: 'Tabs' }, { name: 'ImportPreview', params: pendingImport }] };
}

export function ScreenStack({ pendingImport }) {
  const { t } = useLocale();
  const theme = useTheme();

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      initialState={firstScreens(pendingImport)}
    >
      <Navigator screenOptions={SCREEN_OPTIONS}>
        <Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        <Screen
          name="ShiftEditor"
          component={ShiftEditorScreen}
          options={({ route }) => ({
            title: route.params?.shiftId ? t('editor.editTitle') : t('actions.addShift'),
          })}
        />
        <Screen
          name="ShiftType"
          component={ShiftTypeScreen}
          options={({ route }) => ({
            title: route.params ? t('shiftType.editTitle') : t('actions.addShiftType'),
          })}
        />
        <Screen name="Rates" component={RatesScreen} options={{ title: t('rates.title') }} />
        <Screen
          name="ImportPreview"
          component={ImportPreviewScreen}
          options={{ title: t('importPreview.title') }}
        />
        <Screen
          name="PayslipCheck"
          component={PayslipCheckScreen}
          options={{ title: t('payslip.title') }}
        />
        <Screen
          name="MatchPayslip"
          component={MatchPayslipScreen}
          options={{ title: t('matchPayslip.title') }}
        />
      </Navigator>
    </NavigationContainer>
  );
}
