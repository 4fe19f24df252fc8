import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text, useTheme } from 'react-native-paper';
import { ICON_SIZE, SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';

export function SwipeToDelete({ onDelete, children }) {
  const { colors } = useTheme();
  const swipeable = useRef(null);
  const [isPulledAside, setIsPulledAside] = useState(false);

  async function askThenClose() {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => <DeleteSign />}
      onSwipeableWillOpen={askThenClose}
      onSwipeableOpenStartDrag={() => setIsPulledAside(true)}
      onSwipeableWillClose={() => setIsPulledAside(false)}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      <View style={isPulledAside && styles.untouchable}>{children}</View>
    </ReanimatedSwipeable>
  );
}

function DeleteSign() {
  const { t } = useLocale();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.sign, { backgroundColor: colors.error }]}>
      <Icon source="trash-can-outline" size={ICON_SIZE.large} color={colors.onError} />
      <Text variant="labelMedium" style={{ color: colors.onError }}>
        {t('actions.delete')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  sign: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.huge },
});
