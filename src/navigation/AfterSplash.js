import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSavedData } from '../contexts/SavedDataContext';

// Keeps the splash screen up until the data and the icon font have been read.
export function AfterSplash({ children }) {
  const { hideSplash } = useAdapters();
  const { status } = useSavedData();
  const [isFontLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const isReady = status !== 'opening' && (isFontLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady, hideSplash]);

  return isReady ? children : null;
}
