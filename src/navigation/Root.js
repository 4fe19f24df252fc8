import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useSavedData } from '../contexts/SavedDataContext';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { UnreadableDataScreen } from '../screens/unreadableData/UnreadableDataScreen';
import { ScreenStack } from './ScreenStack';

export function Root() {
  const { status, settings } = useSavedData();
  const [areFontsLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const isLoading = status === 'opening' || !(areFontsLoaded || fontError);

  if (isLoading) return null;
  if (status === 'unreadable') return <UnreadableDataScreen />;
  if (!settings) return <SetupScreen />;
  return <ScreenStack />;
}
