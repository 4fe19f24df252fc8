import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOpenCountContext = createContext(null);

// Paper leaves the screen under a dialog open to screen readers. This hides it while one shows.
export function DialogHost({ children }) {
  const [openCount, setOpenCount] = useState(0);

  return (
    <SetOpenCountContext value={setOpenCount}>
      <Portal.Host>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </SetOpenCountContext>
  );
}

export function DialogPortal({ children }) {
  const setOpenCount = useContext(SetOpenCountContext);

  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
