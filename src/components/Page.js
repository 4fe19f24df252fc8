import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';

export function Page({ style, children }) {
  return <ScrollView contentContainerStyle={[pageStyles.content, style]}>{children}</ScrollView>;
}

export const pageStyles = StyleSheet.create({
  content: { gap: SPACE.medium, padding: SPACE.medium, paddingTop: SPACE.tiny },
});
