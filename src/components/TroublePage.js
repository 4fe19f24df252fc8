import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

// Stands in for the whole app when it cannot go on. Its children are the ways out.
export function TroublePage({ icon, title, message, children }) {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <Page style={styles.centred}>
        <EmptyState icon={icon} text={title} hint={message} />
        {children}
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
