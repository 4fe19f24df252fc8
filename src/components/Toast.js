import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  FLOATING_BUTTON_ROOM,
  ICON_SIZE,
  RADIUS,
  SHADOW,
  SPACE,
  TAB_BAR_HEIGHT,
} from '../constants/layout';
import { useCurrentToast } from '../contexts/ToastContext';
import { useAnnouncement } from '../hooks/useAnnouncement';

const ICONS = { success: 'check-circle', notice: 'information', error: 'alert-circle' };

export function Toast() {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.position, { marginBottom: insets.bottom }]}>
      {toast && <Message {...toast} />}
    </View>
  );
}

function Message({ tone, text }) {
  const { colors } = useTheme();
  const backgroundColor = tone === 'error' ? colors.error : colors.inverseSurface;
  const color = tone === 'error' ? colors.onError : colors.inverseOnSurface;
  useAnnouncement(text);

  return (
    <Animated.View
      accessible
      role="alert"
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.message, { backgroundColor }]}
    >
      <Icon source={ICONS[tone]} size={ICON_SIZE.medium} color={color} />
      <Text variant="bodyMedium" style={[styles.text, { color }]}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: SPACE.medium,
    right: SPACE.medium,
    bottom: TAB_BAR_HEIGHT + FLOATING_BUTTON_ROOM,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  message: {
    flexDirection: 'row',
    gap: SPACE.small,
    maxWidth: '100%',
    padding: SPACE.medium,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  text: { flexShrink: 1, fontWeight: '500' },
});
