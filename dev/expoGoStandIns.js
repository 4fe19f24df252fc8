import { shareAsync } from 'expo-sharing';

export const expoGoStandIns = {
  // Expo Go lacks react-native-share. expo-sharing cannot tell a share from a cancel.
  async shareFile({ uri, mimeType }) {
    await shareAsync(uri, { mimeType });
    return true;
  },
};
