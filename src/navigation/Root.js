import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { useSavedData } from '../contexts/SavedDataContext';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { UnreadableDataScreen } from '../screens/unreadableData/UnreadableDataScreen';
import { ScreenStack } from './ScreenStack';

export function Root() {
  const { status, settings } = useSavedData();
  const [areFontsLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const [pendingImport, setPendingImport] = useState(null);
  const isLoading = status === 'opening' || !(areFontsLoaded || fontError);

  if (isLoading) return null;
  if (status === 'unreadable') return <UnreadableDataScreen />;
  if (!settings) return <SetupScreen onImportPending={setPendingImport} />;
  return <ScreenStack pendingImport={pendingImport} />;
}
