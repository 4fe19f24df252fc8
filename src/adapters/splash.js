import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// On import, because by the first render the splash screen may already have hidden itself.
preventAutoHideAsync();

export const hideSplash = hide;
