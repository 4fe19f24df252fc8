import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../constants/layout';
import { useLocale } from '../contexts/LocaleContext';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SummariesScreen } from '../screens/summaries/SummariesScreen';
import { renderHeader } from './Header';

const { Navigator, Screen } = createBottomTabNavigator();

function tab(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon source={focused ? icon : `${icon}-outline`} color={color} size={size} />
    ),
  };
}

export function Tabs() {
  const { t } = useLocale();
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Navigator
      screenOptions={{
        header: renderHeader,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: fonts.labelMedium,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Screen name="Home" component={HomeScreen} options={tab(t('tabs.home'), 'home')} />
      <Screen name="History" component={HistoryScreen} options={tab(t('tabs.history'), 'clock')} />
      <Screen
        name="Summaries"
        component={SummariesScreen}
        options={tab(t('tabs.summaries'), 'chart-box')}
      />
      <Screen name="Settings" component={SettingsScreen} options={tab(t('tabs.settings'), 'cog')} />
    </Navigator>
  );
}
