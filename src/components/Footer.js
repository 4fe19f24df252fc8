import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/layout';

export function Footer({ onLayout, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: SPACE.small + insets.bottom,
  };

  return (
    <View onLayout={onLayout} style={[styles.footer, look]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingTop: SPACE.small,
    borderTopWidth: 1,
  },
});
