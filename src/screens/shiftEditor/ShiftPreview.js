import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Figure } from '../../components/Figure';
import { FittedFigure } from '../../components/FittedFigure';
import { QuietText } from '../../components/QuietText';
import { ONE_LINE_FONT_SCALE, SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { multiplierOf } from '../../domain/pay';
import { ShiftNotices } from './ShiftNotices';

const PAY_SIZE = 22;

// `shift` is null while the form has a mistake that stops it being priced.
export function ShiftPreview({ shift, hasOldRates }) {
  const { t } = useLocale();
  // On a small phone, notices above the keyboard would leave no room for the field.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <>
      {shift && !isTyping && <ShiftNotices shift={shift} />}
      <View style={styles.figures}>
        <Hours label={t('figures.worked')} minutes={shift?.workedMinutes} tone="hours" />
        <Hours label={t('figures.overtime')} minutes={shift?.overtimeMinutes} tone="overtime" />
        <Pay shift={shift} hasOldRates={hasOldRates} />
      </View>
    </>
  );
}

function Hours({ label, minutes, tone }) {
  const { t, format } = useLocale();
  const text = minutes === undefined ? t('figures.none') : format.hours(minutes);

  return (
    <View accessible aria-label={`${label}: ${text}`}>
      <QuietText maxFontSizeMultiplier={ONE_LINE_FONT_SCALE}>{label}</QuietText>
      <Figure variant="titleLarge" tone={tone} maxFontSizeMultiplier={ONE_LINE_FONT_SCALE}>
        {text}
      </Figure>
    </View>
  );
}

function Pay({ shift, hasOldRates }) {
  const { t, format } = useLocale();
  const multiplier = shift ? multiplierOf(shift) : 1;
  const name = hasOldRates ? t('editor.payAtSavedRates') : t('figures.pay');
  const label = multiplier === 1 ? name : `${name} (×${format.number(multiplier)})`;
  const text = shift ? format.money(shift.pay) : t('figures.none');

  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.pay}>
      <QuietText maxFontSizeMultiplier={ONE_LINE_FONT_SCALE} style={styles.right}>
        {label}
      </QuietText>
      <FittedFigure text={text} size={PAY_SIZE} tone="pay" style={styles.right} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.medium },
  pay: { flex: 1 },
  right: { textAlign: 'right' },
});
