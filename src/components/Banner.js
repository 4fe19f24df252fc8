import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { ICON_SIZE, RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';
import { BANNER } from '../constants/palettes';
import { FittedFigure } from './FittedFigure';

const AMOUNT_SIZE = 44;

export function Banner({ title, subtitle, amount, extraLine, action }) {
  return (
    <LinearGradient colors={[BANNER.from, BANNER.to]} style={styles.banner}>
      <View style={styles.figures}>
        <View accessible aria-label={`${title}, ${subtitle}: ${amount}`}>
          <Text variant="titleMedium" style={styles.text}>
            {title}
          </Text>
          <Text variant="bodyMedium" style={[styles.text, styles.quiet]}>
            {subtitle}
          </Text>
          <FittedFigure text={amount} size={AMOUNT_SIZE} style={styles.text} />
        </View>
        {extraLine && (
          <Text variant="labelLarge" style={styles.text}>
            {extraLine}
          </Text>
        )}
      </View>
      {action && <BannerAction {...action} />}
    </LinearGradient>
  );
}

function BannerAction({ label, onPress }) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      rippleColor={BANNER.hairline}
      onPress={onPress}
    >
      <View style={styles.action}>
        <Text variant="labelLarge" style={styles.text}>
          {label}
        </Text>
        <Icon source="chevron-right" size={ICON_SIZE.medium} color={BANNER.text} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', paddingTop: SPACE.tiny, borderRadius: RADIUS.card },
  figures: { paddingHorizontal: SPACE.medium, paddingVertical: SPACE.small },
  text: { color: BANNER.text, textAlign: 'center' },
  quiet: { color: BANNER.quietText },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderTopWidth: 1,
    borderColor: BANNER.hairline,
  },
});
