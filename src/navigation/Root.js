import { useState } from 'react';
import { useSavedData } from '../contexts/SavedDataContext';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { UnreadableDataScreen } from '../screens/unreadableData/UnreadableDataScreen';
import { ScreenStack } from './ScreenStack';

export function Root() {
  const { status, settings } = useSavedData();
  const [pendingImport, setPendingImport] = useState(null);

  if (status === 'unreadable') return <UnreadableDataScreen />;
  if (!settings) return <SetupScreen onImportPending={setPendingImport} />;
  return <ScreenStack pendingImport={pendingImport} />;
}
