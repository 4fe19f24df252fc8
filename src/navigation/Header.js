import { Platform, StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ONE_LINE_FONT_SCALE, SPACE, TOUCH_TARGET } from '../constants/layout';
import { useLocale } from '../contexts/LocaleContext';

const BACK_ICON = Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left';

export function renderHeader({ options, back, navigation }) {
  return <Header title={options.title} onBack={back && navigation.goBack} />;
}

function Header({ title, onBack }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon={BACK_ICON}
              iconColor={colors.onSurface}
              accessibilityLabel={t('actions.back')}
              onPress={() => onBack()}
              style={styles.side}
            />
          )}
        </View>
        <Text
          variant="titleLarge"
          role="heading"
          maxFontSizeMultiplier={ONE_LINE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.tiny },
  side: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
  title: { flex: 1, textAlign: 'center' },
});
